import { Button } from '../../components/controls/Button';
import { ErrorLayout } from './ErrorLayout';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <ErrorLayout
      icon="alert-outline"
      title="Something went wrong"
      message="Pintuck could not show that screen. Everything you saved is safe."
    >
      <Button label="Back to my stash" onPress={() => resetErrorBoundary()} />
    </ErrorLayout>
  );
}
