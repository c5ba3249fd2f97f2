import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { SelectionMark } from '../../../components/ui/Checkbox';
import { ListRow } from '../../../components/ui/ListRow';
import { Picker } from '../../../components/ui/Picker';
import { Section } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { Schema } from '../../../services/api/types';
import { isOpenRequiredQuestion } from '../importText';

type Question = Schema<'StockImportQuestion'>;

const MAX_INLINE_OPTION_COUNT = 4;

type QuestionsProps = {
  questions: Question[];
  disabled: boolean;
  onAnswer: (key: string, value: string) => void;
};

export function Questions({ questions, ...cardProps }: QuestionsProps) {
  if (questions.length === 0) return null;
  return (
    <Section title="About your file">
      {questions.map((question) => (
        <QuestionCard key={question.key} question={question} {...cardProps} />
      ))}
    </Section>
  );
}

type QuestionCardProps = Pick<QuestionsProps, 'disabled' | 'onAnswer'> & { question: Question };

function QuestionCard({ question, disabled, onAnswer }: QuestionCardProps) {
  const { key, prompt, options, answer } = question;
  const selectedValue = answer ?? question.default ?? '';

  return (
    <Card>
      <Stack gap="sm" align="flex-start">
        {isOpenRequiredQuestion(question) && <Badge tone="warning" label="Answer needed" />}
        {answer === null && question.default !== null && <Badge tone="info" label="Assumed" />}
        <Text variant="bodyStrong">{prompt}</Text>
      </Stack>
      {options.length > MAX_INLINE_OPTION_COUNT ? (
        <Picker
          label="Your answer"
          placeholder="Choose"
          options={options}
          value={selectedValue}
          disabled={disabled}
          onChange={(value) => onAnswer(key, value)}
        />
      ) : (
        <Stack gap="none" role="radiogroup" aria-label={prompt}>
          {options.map(({ value, label }) => (
            <ListRow
              key={value}
              flush
              role="radio"
              aria-checked={value === selectedValue}
              title={label}
              disabled={disabled}
              trailing={<SelectionMark shape="radio" checked={value === selectedValue} />}
              onPress={() => onAnswer(key, value)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}
