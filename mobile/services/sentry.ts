export { captureException, init } from '@sentry/react-native';
