import { create } from 'zustand';

type Toast = {
  message: string;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress: () => void };
};

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });
