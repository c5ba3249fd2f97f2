import { StyleSheet, View } from 'react-native';

import { type Step, STEPS } from './steps';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme/theme';

export function StepTabs({ step, onChange }: { step: Step; onChange: (step: Step) => void }) {
  return (
    <Row role="tablist" align="flex-start" style={styles.tabs}>
      {STEPS.map((tabStep, index) => (
        <Touchable
          key={tabStep}
          role="tab"
          aria-label={tabStep}
          aria-selected={tabStep === step}
          onPress={() => onChange(tabStep)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= STEPS.indexOf(step) && styles.reachedBar]} />
          <Text
            variant={tabStep === step ? 'captionStrong' : 'caption'}
            color={tabStep === step ? 'accentText' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {tabStep}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 6, marginBottom: -spacing.sm },
  tab: { flex: 1, minHeight: sizes.touchTarget, gap: 6, paddingTop: 6 },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.chipBorder },
  reachedBar: { backgroundColor: colors.accent },
});
