import { Text } from '@/components/ui/Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}
