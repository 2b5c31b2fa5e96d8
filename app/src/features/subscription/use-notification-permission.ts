import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../../services/notifications';
import { useFolio } from '../../shell/folio-context';

interface PermissionState {
  permission: NotificationPermission | undefined;
  ask: () => Promise<unknown>;
  reread: () => Promise<unknown>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useFolio().services;
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.permission,
  });
  return {
    permission: data,
    ask: () => notifications.askPermission().then(() => refetch()),
    reread: refetch,
  };
}
