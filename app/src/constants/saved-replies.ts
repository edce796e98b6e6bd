import type { Schema } from '@/services/api/types';

/** Offered beside the replies that a team saves. Each is sent in both languages. */
export const BUILT_IN_REPLIES: Record<Schema<'ThreadKind'>, Schema<'LocalizedText'>[]> = {
  property: [
    { en: 'Of course. We are on our way.', id: 'Tentu. Kami segera ke sana.' },
    {
      en: 'Let me check. I will get back to you in a few minutes.',
      id: 'Saya cek dulu. Saya kabari lagi dalam beberapa menit.',
    },
    {
      en: 'We are sorry about that. We will fix it right away.',
      id: 'Mohon maaf atas hal itu. Kami segera memperbaikinya.',
    },
    { en: 'What time would suit you?', id: 'Pukul berapa yang sesuai untuk Anda?' },
    { en: 'You are welcome. Enjoy your stay!', id: 'Sama-sama. Selamat beristirahat!' },
  ],
  support: [
    {
      en: 'I am here to help. If a life is in danger, call 112 now.',
      id: 'Saya siap membantu. Jika ada nyawa yang terancam, segera hubungi 112.',
    },
    {
      en: 'Let me check. I will get back to you in a few minutes.',
      id: 'Saya cek dulu. Saya kabari lagi dalam beberapa menit.',
    },
    {
      en: 'Which phone number can I reach you on?',
      id: 'Di nomor telepon berapa saya bisa menghubungi Anda?',
    },
    {
      en: 'Is there anything else I can help with?',
      id: 'Apakah ada hal lain yang bisa saya bantu?',
    },
  ],
};
