import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** Loads the products of `status` that the store sells, each with its `price` and `displayPrice`. */
export function useStoreProducts(status) {
  const { billing } = useServices();
  // The app must not take a payment that the server cannot verify.
  const isStoreSupported = status.availableStores.includes(billing.store);
  const productIds = status.products.map(product => product.id);

  return useQuery({
    queryKey: ['storeProducts', productIds, isStoreSupported],
    queryFn: () => (isStoreSupported ? billing.getProducts(productIds) : []),
    select: storeProducts =>
      storeProducts.map(storeProduct => ({
        ...status.products.find(product => product.id === storeProduct.id),
        ...storeProduct,
      })),
  });
}
