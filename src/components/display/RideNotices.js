import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DISPLAY_MAX_FONT_SCALE } from '../../config/theme';
import { selectRideNotices } from '../../store/selectRideNotices';
import Notice from '../Notice';

const NOTICE_DURATION_MS = 4000;

const NoticeCycle = ({ notices }) => {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const noticeCount = notices.length;

  useEffect(() => {
    if (noticeCount < 2) return undefined;
    const timer = setInterval(() => setIndex((previousIndex) => (previousIndex + 1) % noticeCount), NOTICE_DURATION_MS);
    return () => clearInterval(timer);
  }, [noticeCount]);

  const { icon, textKey, percent } = notices[index];
  return <Notice icon={icon} text={t(textKey, { percent })} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE} />;
};

/** Shows one notice at a time, the mount notice first. */
const RideNotices = ({ mountNoticeKey }) => {
  const rideNotices = useSelector(selectRideNotices);
  const notices = mountNoticeKey ? [{ icon: 'smartphone', textKey: mountNoticeKey }, ...rideNotices] : rideNotices;
  if (notices.length === 0) return null;

  // The key restarts the cycle at the most important notice whenever the set changes.
  return <NoticeCycle key={notices.map(({ textKey }) => textKey).join()} notices={notices} />;
};

export default RideNotices;
