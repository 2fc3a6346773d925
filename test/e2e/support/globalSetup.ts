import { startWebServers } from '../../support/webServers';

export default async function startServers() {
  const servers = await startWebServers();
  process.env.E2E_APP_URL = servers.appUrl;
  process.env.E2E_API_URL = servers.apiUrl;
  process.env.E2E_DATABASE_URL = servers.databaseUrl;
  return servers.close;
}
