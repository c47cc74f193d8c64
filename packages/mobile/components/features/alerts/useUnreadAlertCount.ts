export const useUnreadAlertCount = (): number => 0;
