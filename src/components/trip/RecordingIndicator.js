import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecordingStatus } from '../../hooks/useRecording';
import { Pill } from '../Pill';

const PILLS = {
  recording: { tone: 'error', icon: 'mic' },
  interrupted: { tone: 'warning', icon: 'mic-off' },
};

export function RecordingIndicator() {
  const { t } = useTranslation();
  const status = useRecordingStatus();
  const label = status !== 'idle' && t(`trip.recording.${status}`);
  useAnnouncement(label);
  return label ? <Pill label={label} {...PILLS[status]} /> : null;
}
