export { closeResolvedAlerts as alertAgents } from '../jobs/alerts';
