export { AskScreen } from './ask/AskScreen';
export { ConsultSync } from './ConsultSync';
export { ConsultScreen } from './list/ConsultScreen';
export { FiguresScreen } from './thread/FiguresScreen';
export { ThreadScreen } from './thread/ThreadScreen';
export { useConsultationCount, useUnreadCount } from './useConsultations';
