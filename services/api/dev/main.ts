import { networkInterfaces } from 'node:os';
import { fastify } from 'fastify';
import { z } from 'zod';
import { Clock } from '../src/common/clock.js';
import { bindServer } from '../src/common/listen.js';
import { runEntryPoint } from '../src/common/startup-error.js';
import { loadEnvironment, parseEnvironment, portSchema } from '../src/config/environment.js';
import { APP_LINK_PATH, createAppLinkRedirect } from './app-link-redirect.js';
import { createDatabase } from './databases.js';
import { startDevServer } from './dev-server.js';
import { createSandboxOrStandInRunner, startDevLabServer } from './labs/dev-lab-server.js';
import { startMailInbox } from './mail-inbox.js';
import { TEST_LOGINS } from './test-logins.js';

const INBOX_PORT = 1080;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

async function assertPortIsFree(port: number, settingName: string): Promise<void> {
  const server = fastify();
  await bindServer(server, port, settingName);
  await server.close();
}

await runEntryPoint(async () => {
  const settingsSchema = z.object({
    PORT: portSchema.default(3000),
    LAB_PORT: portSchema.default(3001),
    EXPO_PORT: portSchema.default(8081),
    DEV_HOST: z.string().optional(),
  });
  const { PORT, LAB_PORT, EXPO_PORT, DEV_HOST } = parseEnvironment(settingsSchema, loadEnvironment());
  // Expo would offer another port, which the emailed links do not know.
  await assertPortIsFree(EXPO_PORT, 'EXPO_PORT');
  const databaseUrl = await createDatabase('firstrung_dev');
  const inbox = await startMailInbox(INBOX_PORT);
  const lanAddress = DEV_HOST ?? findLanAddress();
  const publicUrl = `http://${lanAddress}:${PORT}`;
  const labUrl = `http://${lanAddress}:${LAB_PORT}`;

  const app = await startDevServer({
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(PORT),
      PUBLIC_URL: publicUrl,
      LAB_PUBLIC_URL: labUrl,
      APP_URL: publicUrl + APP_LINK_PATH,
      SMTP_URL: inbox.smtpUrl,
    },
    extraRoutes: createAppLinkRedirect(lanAddress, EXPO_PORT),
    includeDemo: true,
  });
  app.enableShutdownHooks(undefined, { useProcessExit: true });
  await startDevLabServer({ LAB_PORT: String(LAB_PORT) }, app.get(Clock), await createSandboxOrStandInRunner());

  console.log(`
  API              ${publicUrl}/api/v1
  Lab server       ${labUrl}
  Mail inbox       ${inbox.webUrl}
  Browser preview  http://localhost:${EXPO_PORT}
  Phone            exp://${lanAddress}:${EXPO_PORT}

  Test logins (one tap on the Welcome screen):
${TEST_LOGINS.map(({ email, description }) => `    ${email.padEnd(30)}${description}`).join('\n')}
`);
  process.send?.({ apiPort: PORT, expoPort: EXPO_PORT, devHost: DEV_HOST });
});
