export { ReceiveTransferScreen as default } from '../../src/features/featureTransfer/ReceiveTransferScreen';
