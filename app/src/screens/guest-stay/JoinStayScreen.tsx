import { JoinStayView } from '@/components/stays/JoinStayView';
import type { ScreenProps } from '@/navigation/types';

export function JoinStayScreen({ route }: ScreenProps<'JoinStay'>) {
  const linkedCode = route.params?.code;
  return <JoinStayView key={linkedCode} linkedCode={linkedCode} />;
}
