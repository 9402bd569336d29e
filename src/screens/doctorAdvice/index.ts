export { DoctorAdvice } from './DoctorAdvice';
export { DoctorAdviceHeader } from './DoctorAdviceHeader';
export { DoctorAdviceScreen } from './DoctorAdviceScreen';
export { UrgentSigns } from './UrgentSigns';
