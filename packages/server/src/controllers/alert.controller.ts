import type { alertEndpoints, alertEventEndpoints, notificationEndpoints } from '@tidebell/shared';
import { alertService } from '../services/alerts/alert.service';
import { alertEventService } from '../services/alerts/event.service';
import { notificationService } from '../services/alerts/notification.service';
import { alertPresets } from '../services/alerts/presets';
import { alertRehearsalService } from '../services/alerts/rehearsal.service';
import type { Controller } from './controller';

export const alertController: Controller<typeof alertEndpoints> = (context) => {
  const alerts = alertService(context);

  return {
    list: ({ viewer, query }) => alerts.list(viewer, query),
    create: ({ viewer, body }) => alerts.create(viewer, body),
    presets: ({ viewer }) => alertPresets(viewer.locale),
    rehearse: ({ viewer, body }) => alertRehearsalService(context).rehearse(viewer, body),
    get: ({ viewer, params }) => alerts.get(viewer, params.id),
    update: ({ viewer, params, body }) => alerts.update(viewer, params.id, body),
    remove: ({ viewer, params }) => alerts.remove(viewer, params.id).then(() => null),
  };
};

export const alertEventController: Controller<typeof alertEventEndpoints> = (context) => {
  const events = alertEventService(context);

  return {
    list: ({ viewer, query }) => events.page(viewer, query),
    unread: ({ viewer }) => events.unread(viewer.user.id),
    markRead: ({ viewer, body }) => events.markRead(viewer.user.id, body.upTo),
  };
};

export const notificationController: Controller<typeof notificationEndpoints> = (context) => {
  const notifications = notificationService(context);

  return {
    settings: ({ viewer }) => notifications.settings(viewer.user.id),
    updateSettings: ({ viewer, body }) => notifications.updateSettings(viewer.user.id, body),
    registerDevice: ({ viewer, body }) => notifications.registerDevice(viewer, body),
    unregisterDevice: ({ viewer }) => notifications.unregisterDevices(viewer).then(() => null),
  };
};
