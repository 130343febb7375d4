import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { retrySave } from '../store/storageSlice';
import Notice from './Notice';
import TextButton from './TextButton';

const SaveFailureNotice = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const retryButton = <TextButton text={t('try_again')} onPress={() => dispatch(retrySave())} />;
  return <Notice icon="alert-triangle" text={t('notice_save_failed')} action={retryButton} />;
};

export default SaveFailureNotice;
