import { Sprigline, type Services } from '@/startup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noAds } from './dev/noAds';
import { dataFiles } from './platform/dataFiles';
import { fileExchange } from './platform/fileExchange';
import { notifier } from './platform/notifier';
import { systemLook } from './platform/systemLook';

const services: Services = {
  files: dataFiles,
  keyValues: AsyncStorage,
  fileExchange,
  notifier,
  ads: noAds,
  systemLook,
};

export default function App() {
  return <Sprigline services={services} />;
}
