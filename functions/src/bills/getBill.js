import { getBillSchema } from '@mapire/domain/bills';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { callProvider } from '../payments/callProvider.js';
import { requireProvider } from '../providers/requireProvider.js';

/** Anyone can look up any contract, so "Carmen Rodríguez" is shown as "Carmen R." */
function abbreviateName(fullName) {
  return fullName.trim().replace(/\s+(\S)\S*/gu, ' $1.');
}

/** Asks the biller about the contract of `input`, and returns its holder and amount due. */
export async function fetchBill(context) {
  const { billerId, contractNumber } = context.input;
  const provider = requireProvider(context, 'billProvider');
  const biller = readDocument(await context.db.doc(`billers/${billerId}`).get());
  if (!biller?.active) {
    throw new RefusalError('biller_unavailable', `biller ${billerId} is missing or inactive`);
  }

  const bill = await callProvider(`getBill for biller ${billerId}`, () =>
    provider.getBill({ billerId, contractNumber }),
  );
  if (!bill) throw new RefusalError('biller_unreachable', `biller ${billerId} did not reply`);
  if (bill.status === 'not_found') {
    throw new RefusalError('contract_not_found', `biller ${billerId} has no such contractNumber`);
  }
  return {
    billerName: biller.name,
    contractNumber,
    holderName: abbreviateName(bill.holderName),
    amountVesCents: bill.amountVesCents,
  };
}

export const getBill = {
  access: 'citizen',
  schema: getBillSchema,
  rateLimit: { maxCount: 30, windowMs: MINUTE_MS },
  handler: fetchBill,
};
