import { Banner } from '@/components/ui/Banner';

export function RefusalBanner({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
