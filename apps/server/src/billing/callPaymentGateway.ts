import { createFailure, type Result } from '@wildland/core/result';
import type { ServerContext } from '../context';
import type { PaymentGateway } from './paymentGateway';

export type GatewayErrorCode = 'purchases_unavailable' | 'payment_provider_failed';

export type GatewayOperation<Value, ErrorCode> = (
  gateway: PaymentGateway,
) => Promise<Result<Value, ErrorCode>>;

/** Runs `operation`. A provider's error is logged and never forwarded, since it can name a key. */
export async function callPaymentGateway<Value, ErrorCode = never>(
  { paymentGateway, server }: ServerContext,
  operation: GatewayOperation<Value, ErrorCode>,
): Promise<Result<Value, ErrorCode | GatewayErrorCode>> {
  if (!paymentGateway) return createFailure('purchases_unavailable');
  try {
    return await operation(paymentGateway);
  } catch (error) {
    server.log.error(`Payment operation failed: ${String(error)}`);
    return createFailure('payment_provider_failed');
  }
}
