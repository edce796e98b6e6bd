import { defineNamespace } from '../define-namespace';

export const team = defineNamespace({
  en: {
    title: 'Staff',
    invite: 'Invite',
    you: '{{name}} (you)',
    pending: 'Invited',
    deactivated: 'Deactivated',
    inviteAgain: 'Invite again',
    role: 'Role',
    roleDescriptions: {
      staff: 'Works the queue and answers guests',
      manager: 'Also runs stays, catalogue and team',
      agent: 'Supports guests and partners',
    },
    member: {
      deactivate: 'Deactivate',
      deactivateTitle: 'Deactivate {{name}}?',
      deactivateMessage:
        'Access ends at once and open work is unassigned. A new invitation brings it back.',
      saveRole: 'Save role',
    },
    form: {
      title: { staff: 'Invite staff', manager: 'Invite a manager', agent: 'Invite an agent' },
      emailHint: 'The invitation works only for this address, once, for 7 days.',
      submit: 'Send invitation',
    },
    invitation: {
      sent: 'Invitation sent',
      sentTo: 'We e-mailed {{email}}. If they are with you, they can scan this code now.',
      qrLabel: 'QR code of the invitation',
      validUntil: 'Valid until {{date}}',
      expired: 'Expired',
      copyCode: 'Copy code',
      shareLink: 'Share link',
      resendHint: 'Sending it again makes a new code. The old code stops working.',
      resend: 'Send again',
      revoke: 'Revoke invitation',
    },
  },
  id: {
    title: 'Staf',
    invite: 'Undang',
    you: '{{name}} (Anda)',
    pending: 'Diundang',
    deactivated: 'Nonaktif',
    inviteAgain: 'Undang lagi',
    role: 'Peran',
    roleDescriptions: {
      staff: 'Menangani antrean dan menjawab tamu',
      manager: 'Juga mengelola tamu, katalog, dan tim',
      agent: 'Membantu tamu dan mitra',
    },
    member: {
      deactivate: 'Nonaktifkan',
      deactivateTitle: 'Nonaktifkan {{name}}?',
      deactivateMessage:
        'Akses langsung berakhir dan tugas yang masih terbuka dilepas. Undangan baru dapat memulihkannya.',
      saveRole: 'Simpan peran',
    },
    form: {
      title: { staff: 'Undang staf', manager: 'Undang manajer', agent: 'Undang agen' },
      emailHint: 'Undangan hanya berlaku untuk alamat ini, sekali pakai, selama 7 hari.',
      submit: 'Kirim undangan',
    },
    invitation: {
      sent: 'Undangan terkirim',
      sentTo: 'E-mail dikirim ke {{email}}. Jika ia sedang bersama Anda, kode ini bisa dipindai.',
      qrLabel: 'Kode QR undangan',
      validUntil: 'Berlaku sampai {{date}}',
      expired: 'Kedaluwarsa',
      copyCode: 'Salin',
      shareLink: 'Bagikan',
      resendHint: 'Mengirim ulang akan membuat kode baru. Kode lama tidak berlaku lagi.',
      resend: 'Kirim ulang',
      revoke: 'Batalkan undangan',
    },
  },
});
