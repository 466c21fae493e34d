import type { recordExport as korean } from '../ko/recordExport';
import type { Translation } from '../translation';

export const recordExport: Translation<typeof korean> = {
  title: 'Keep the record',
  hint: "One ZIP file with {{name}}'s camp photos, documents and an album that opens offline. It stays available after the camp has ended.",
  photoCount: 'Photos',
  updateCount: 'Updates',
  missionCount: 'Missions',
  documentCount: 'Documents',
  download: 'Download · {{size}}',
  progress: 'Downloading {{percent}}%',
  progressHint: 'Keep this screen open until it finishes.',
  leaveTitle: 'Stop the download?',
  leaveHint: 'If you leave now, it has to start again from the beginning.',
  leave: 'Stop and leave',
  share: 'Save or send',
  shareHint:
    "Save it to your files or a drive. The app's copy is deleted when you leave this screen.",
};
