import { Screen } from '../../components/layout/Screen';
import { useAppData } from '../../hooks/useAppData';
import { DoctorAdvice } from './DoctorAdvice';
import { DoctorAdviceHeader } from './DoctorAdviceHeader';

export function DoctorAdviceScreen() {
  const intake = useAppData(data => data.profile.intake);
  return (
    <Screen header={<DoctorAdviceHeader />}>
      <DoctorAdvice intake={intake} />
    </Screen>
  );
}
