import { useNavigation } from '@react-navigation/native';

import { MAX_FILE_MEGABYTES, useStockFileUpload } from './fileTransfers';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

export function UploadCard() {
  const navigation = useNavigation();
  const { chooseFile, upload, errorMessage } = useStockFileUpload((stockImportId) =>
    navigation.navigate('StockImport', { stockImportId }),
  );

  return (
    <HeroCard>
      <Row gap="md">
        <IconTile icon="cloud-upload-outline" size={48} />
        <Stack fill gap="none">
          <Text variant="subheading" role="heading">
            Load your whole yard
          </Text>
          <Text variant="caption" color="secondary">
            CSV or XLSX, up to {MAX_FILE_MEGABYTES} MB
          </Text>
        </Stack>
      </Row>
      <Text color="secondary">
        Use the spreadsheet you already have. You’ll see every change before it’s made, and cost
        columns are never imported.
      </Text>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {upload && (
        <Stack gap="sm">
          <Text variant="caption" numberOfLines={1}>
            {upload.progress < 1 ? 'Sending' : 'Reading'} {upload.fileName}
          </Text>
          <ProgressBar label="Upload progress" progress={upload.progress} />
        </Stack>
      )}
      <Button icon="document-outline" label="Choose a file" busy={!!upload} onPress={chooseFile} />
    </HeroCard>
  );
}
