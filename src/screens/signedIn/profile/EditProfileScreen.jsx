import Screen from '../../../components/Screen';

export default function EditProfileScreen() {
  return <Screen />;
}
