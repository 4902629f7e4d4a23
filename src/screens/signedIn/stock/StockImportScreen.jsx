import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import FooterBar from '../../../components/FooterBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { showToast } from '../../../components/ToastHost';
import { useImportPreview } from '../../../hooks/useImportPreview';
import { useServices } from '../../../hooks/useServices';
import ImportGuide from './ImportGuide';
import ImportReview from './ImportReview';
import UploadProgress from './UploadProgress';

// The server's limit, checked here too so that a larger file uses no mobile data.
const MAX_FILE_MEGABYTES = 10;

function isTooLarge(file) {
  return file.size > MAX_FILE_MEGABYTES * 1024 * 1024;
}

function describeFailure(file, error, t) {
  if (isTooLarge(file)) {
    return t('upload.tooLarge', { size: MAX_FILE_MEGABYTES });
  }
  if (error) {
    return error.isRefusal ? error.message : t('common:loadError.message');
  }
  return null;
}

function UploadActions({ upload, hasFailed, onChooseFile }) {
  const { t } = useTranslation('stock');
  if (upload.isPending) {
    return (
      <ActionButton
        label={t('common:cancel')}
        variant="outline"
        onPress={upload.cancelUpload}
      />
    );
  }
  const canRetry = upload.isError && !upload.error.isRefusal;
  return (
    <>
      {canRetry && (
        <ActionButton
          label={t('common:retry')}
          onPress={() => upload.mutate(upload.variables)}
        />
      )}
      <ActionButton
        label={t(hasFailed ? 'upload.chooseAnother' : 'upload.choose')}
        variant={canRetry ? 'outline' : 'filled'}
        onPress={onChooseFile}
      />
    </>
  );
}

export default function StockImportScreen({ navigation }) {
  const { t } = useTranslation('stock');
  const { documentPicker } = useServices();
  const upload = useImportPreview();
  const [file, setFile] = useState(null);
  const failureMessage = file && describeFailure(file, upload.error, t);

  async function chooseFile() {
    const pickedFile = await documentPicker
      .pickSpreadsheet()
      .catch(() =>
        showToast({ isError: true, title: t('upload.pickerFailed') }),
      );
    if (!pickedFile) {
      return;
    }
    setFile(pickedFile);
    if (isTooLarge(pickedFile)) {
      upload.reset();
    } else {
      upload.mutate(pickedFile);
    }
  }

  if (upload.isSuccess) {
    return (
      <ImportReview
        fileName={file.name}
        rows={upload.data.rows}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title={t('upload.title')} onBack={navigation.goBack} />
      }
      footer={
        <FooterBar>
          <UploadActions
            upload={upload}
            hasFailed={Boolean(failureMessage)}
            onChooseFile={chooseFile}
          />
        </FooterBar>
      }
    >
      {failureMessage && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('upload.failed', { name: file.name })}
          message={failureMessage}
        />
      )}
      {upload.isPending ? (
        <UploadProgress fileName={file.name} progress={upload.progress} />
      ) : (
        <ImportGuide maxFileMegabytes={MAX_FILE_MEGABYTES} />
      )}
    </Screen>
  );
}
