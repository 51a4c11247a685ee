import { z } from 'zod';
import { requireProvider } from '../providers/requireProvider.js';

const pushTokenSchema = z.object({ token: z.string().min(1).max(4096) });

export const registerPushToken = {
  access: 'citizen',
  schema: pushTokenSchema,
  async handler(context) {
    await requireProvider(context, 'pushGateway').register(context.input.token, context.caller.uid);
  },
};

export const unregisterPushToken = {
  access: 'account',
  schema: pushTokenSchema,
  async handler(context) {
    await requireProvider(context, 'pushGateway').unregister(
      context.input.token,
      context.caller.uid,
    );
  },
};
