import Screen from '../../../components/Screen';

export default function StockImportScreen() {
  return <Screen />;
}
