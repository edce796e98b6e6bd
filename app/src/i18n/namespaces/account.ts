import { defineNamespace } from '../define-namespace';

export const account = defineNamespace({
  en: {
    title: 'Account',
    profile: {
      title: 'Edit profile',
      phone: 'Contact phone',
      phoneHint: 'Urgent alerts also go to this number by text message.',
    },
    workspace: {
      title: 'Switch workspace',
      guest: 'My own stays',
      agent: 'Tamiu support',
    },
    joinStay: 'Join a stay',
    joinStayHint: 'With the code from your hotel or villa',
    settings: 'Settings',
    language: 'Language',
    appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
    push: {
      title: 'Push notifications',
      hint: 'Shown while Tamiu is running',
      notAllowed: 'Your phone does not allow notifications from Tamiu.',
      allow: 'Allow',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'You can sign in again at any time.',
      unsent_one: '{{count}} request or message has not been sent yet. Signing out deletes it.',
      unsent_other:
        '{{count}} requests or messages have not been sent yet. Signing out deletes them.',
      confirmUnsent: 'Delete and sign out',
    },
    deletion: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'This erases your name, contact details, notes and photos. Amounts and stars stay, without your name. It cannot be undone.',
      confirm: 'Delete my account',
    },
    version: 'Tamiu {{version}}',
  },
  id: {
    title: 'Akun',
    profile: {
      title: 'Ubah profil',
      phone: 'Telepon kontak',
      phoneHint: 'Peringatan mendesak juga dikirim ke nomor ini lewat SMS.',
    },
    workspace: {
      title: 'Ganti ruang kerja',
      guest: 'Masa inap saya',
      agent: 'Dukungan Tamiu',
    },
    joinStay: 'Gabung ke masa inap',
    joinStayHint: 'Dengan kode dari hotel atau vila Anda',
    settings: 'Pengaturan',
    language: 'Bahasa',
    appearance: { title: 'Tampilan', system: 'Otomatis', light: 'Terang', dark: 'Gelap' },
    push: {
      title: 'Notifikasi push',
      hint: 'Muncul selama Tamiu berjalan',
      notAllowed: 'Ponsel Anda belum mengizinkan notifikasi dari Tamiu.',
      allow: 'Izinkan',
    },
    signOut: {
      action: 'Keluar',
      title: 'Keluar dari akun?',
      message: 'Anda dapat masuk kembali kapan saja.',
      unsent_one:
        '{{count}} permintaan atau pesan belum terkirim dan akan dihapus jika Anda keluar.',
      unsent_other:
        '{{count}} permintaan atau pesan belum terkirim dan akan dihapus jika Anda keluar.',
      confirmUnsent: 'Hapus dan keluar',
    },
    deletion: {
      action: 'Hapus akun',
      title: 'Hapus akun Anda?',
      message:
        'Nama, kontak, catatan, dan foto Anda akan dihapus. Nominal dan bintang tetap tersimpan tanpa nama Anda. Tindakan ini tidak dapat dibatalkan.',
      confirm: 'Hapus akun saya',
    },
    version: 'Tamiu {{version}}',
  },
});
