import * as yup from 'yup';

import type { Profile } from './queries';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { getHomeCountry } from '../../formatting/locale';
import type { Schema } from '../../services/api/types';
import type { Coordinates } from '../../services/device/location';

type DealerRequest = Schema<'DealerProfileInputRequest'>;

export type DealerFormValues = Required<Omit<DealerRequest, 'lat' | 'lng'>> & {
  position: Coordinates | null;
};

export const dealerFormSchema = yup.object({
  business_name: yup.string().trim().required('Enter your business name'),
  phone: yup.string().required('Enter the number that buyers should call'),
  categories: yup.array().min(1, 'Choose at least one category'),
  locality: yup.string().trim().required('Add the suburb or town of your yard'),
  region: yup.string().trim().required('Add the state or region of your yard'),
  position: yup.mixed().required('Set your yard’s position, so that buyers can find it'),
});

export function createInitialValues({ dealer, phone }: Profile): DealerFormValues {
  return {
    business_name: dealer?.business_name ?? '',
    phone: formatPhoneInput(dealer?.phone ?? phone),
    categories: dealer?.categories ?? [],
    country: dealer?.country ?? getHomeCountry(),
    region: dealer?.region ?? '',
    locality: dealer?.locality ?? '',
    postcode: dealer?.postcode ?? '',
    street_address: dealer?.street_address ?? '',
    position: dealer && { lat: dealer.lat, lng: dealer.lng },
  };
}

export function buildRequestBody({ position, ...fields }: DealerFormValues): DealerRequest {
  if (!position) throw new Error('buildRequestBody requires values.position, got null');
  return { ...fields, ...position };
}
