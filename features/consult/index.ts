export { ConsultScreen } from './ConsultScreen';
export const useUnreadCount = (): number => 0;
export const useConsultationCount = (): number => 0;
