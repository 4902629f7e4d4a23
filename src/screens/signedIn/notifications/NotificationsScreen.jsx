import Screen from '../../../components/Screen';

export default function NotificationsScreen() {
  return <Screen />;
}
