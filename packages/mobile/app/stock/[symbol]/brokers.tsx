export { BrokerQueueScreen as default } from '../../../components/features/brokers/BrokerQueueScreen';
