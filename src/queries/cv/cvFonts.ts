import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { CvFonts } from '@/domain/cv/print/renderStylesheet';
import type { CvTypeface } from '@/domain/cv/print/templates';
import { loadCvFonts } from '@/services/cv/printCv';

export function useCvFonts(typeface: CvTypeface): UseQueryResult<CvFonts> {
  const services = useServices();
  return useQuery({
    queryKey: ['cvFonts', typeface],
    queryFn: () => loadCvFonts(services, typeface),
  });
}
