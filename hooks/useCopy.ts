import { useDevice } from '@/context/device';
import { useToaster } from '@/context/toast';

export function useCopy(): (text: string) => void {
  const { sharing } = useDevice();
  const toaster = useToaster();
  return (text) => {
    sharing.copy(text).then(
      () => toaster.say('Copied'),
      () => toaster.warn('Could not copy'),
    );
  };
}
