import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchBill } from '../../../api/servicePayments';
import { useDependencies } from '../../../context/DependenciesContext';

/** Fetches the amount due of one contract at a time. A debt is never saved on the phone. */
export function useBillLookup(billerId, initialContractNumber = null) {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const [contractNumber, setContractNumber] = useState(initialContractNumber);
  const queryKey = ['bills', billerId, contractNumber];

  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchBill(backend, { billerId, contractNumber }),
    enabled: contractNumber !== null,
    // The amount must not change unannounced while the user confirms it.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    meta: { isPersisted: false },
  });

  function replaceBill(bill) {
    if (bill.contractNumber === contractNumber) queryClient.setQueryData(queryKey, bill);
    else setContractNumber(bill.contractNumber);
  }

  return {
    contractNumber,
    bill: data,
    error,
    isFetching,
    lookUpContract: (number) => (number === contractNumber ? refetch() : setContractNumber(number)),
    clearBill: () => setContractNumber(null),
    replaceBill,
  };
}
