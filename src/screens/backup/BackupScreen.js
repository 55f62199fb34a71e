import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { CreateBackupCard } from './CreateBackupCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen() {
  return (
    <ScrollScreen title="Backup">
      <ScreenTitle title="Backup" subtitle="Your whole stash in one file that you keep" />
      <CreateBackupCard />
      <RestoreCard />
    </ScrollScreen>
  );
}
