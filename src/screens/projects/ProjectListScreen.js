import { useDisclosure } from '../../hooks/useDisclosure';
import { ProjectList } from './list/ProjectList';
import { QueueEditor } from './list/QueueEditor';

export function ProjectListScreen() {
  const queueEditor = useDisclosure();

  return queueEditor.isOpen ? (
    <QueueEditor onClose={queueEditor.close} />
  ) : (
    <ProjectList onReorder={queueEditor.open} />
  );
}
