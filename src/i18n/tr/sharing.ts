import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  share: 'İlanı paylaş',
  messages: {
    swap: "Komshu'da takaslık: {{title}}",
    donation: "Komshu'da ücretsiz: {{title}}",
  },
  error: 'Paylaşım menüsünü açamadık. Tekrar dene.',
};
