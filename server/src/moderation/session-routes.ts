import { signInRequestSchema, type SignInRequest } from '@niblick/domain';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { verifyCredentials } from '../auth/credentials';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { validateInput } from '../http/validation';
import { endSession, requireModerator, startSession } from './sessions';
import { renderSignInPage } from './views/sign-in';

const signInFormSchema = z.object({ email: z.string(), password: z.string() });

export function createSessionRoutes(dependencies: Dependencies): Hono {
  const routes = new Hono();

  async function signInModerator(c: Context, request: SignInRequest): Promise<void> {
    const user = await verifyCredentials(c, dependencies, request);
    if (user.role !== 'moderator') {
      throw new ApiError(403, 'forbidden', 'This account isn’t a moderator.');
    }
    await startSession(c, dependencies, user);
  }

  routes.get('/sign-in', (c) => c.html(renderSignInPage({})));

  routes.post('/sign-in', validateInput('form', signInFormSchema), async (c) => {
    const form = c.req.valid('form');
    const result = signInRequestSchema.safeParse(form);
    if (!result.success) {
      const { fieldErrors } = z.flattenError(result.error);
      return c.html(renderSignInPage({ email: form.email, fieldErrors }), 400);
    }
    try {
      await signInModerator(c, result.data);
      return c.redirect('/moderation', 303);
    } catch (error) {
      if (error instanceof ApiError) {
        const page = renderSignInPage({ email: form.email, formError: error.message });
        return c.html(page, error.status, error.headers);
      }
      throw error;
    }
  });

  routes.post('/sign-out', requireModerator(dependencies), async (c) => {
    await endSession(c, dependencies);
    return c.redirect('/moderation/sign-in', 303);
  });

  return routes;
}
