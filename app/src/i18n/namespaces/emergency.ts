import { defineNamespace } from '../define-namespace';

export const emergency = defineNamespace({
  en: {
    title: 'Emergency Help',
    summary: 'Ambulance, police, doctors and the urgent chat',
    offline: 'Offline. Phone calls do not need the internet.',
    call: 'Call {{name}}',
    cannotCall: 'This device cannot make calls. Dial {{phoneNumber}} on a phone.',
    generalNumber: 'General emergency number',
    services: {
      ambulance: 'Ambulance',
      police: 'Police',
      fire: 'Fire',
      rescue: 'Search and rescue',
    },
    location: {
      title: 'Your location',
      hint: 'Coordinates help rescuers find you.',
      property: '{{coordinates}} · property location',
      phone: '{{coordinates}} · phone location',
      share: 'Share my location with support',
      show: 'Show my coordinates',
      failures: {
        denied: 'Location access is off for Tamiu.',
        noSignal: 'This phone could not find its location. Turn location on, or step outside.',
      },
      delivered: {
        phone: 'Support has your phone’s location. They answer in the urgent chat.',
        property: 'Support has the property’s location. If you are elsewhere, say so in the chat.',
      },
    },
    notDelivered: 'Not delivered, call now',
    notDeliveredHint: 'Support has not received your alert.',
    urgentChat: 'Urgent chat with support',
    urgentChatHint: 'Goes to the front of the line',
    medicalHelp: 'Medical help',
    vetted: 'Vetted by Tamiu',
    noProviders: 'No clinic has been vetted yet. Call 119 or 118 for an ambulance.',
  },
  id: {
    title: 'Bantuan Darurat',
    summary: 'Ambulans, polisi, dokter, dan chat darurat',
    offline: 'Offline. Panggilan telepon tidak perlu internet.',
    call: 'Telepon {{name}}',
    cannotCall: 'Perangkat ini tidak bisa menelepon. Hubungi {{phoneNumber}} dari telepon lain.',
    generalNumber: 'Nomor darurat umum',
    services: { ambulance: 'Ambulans', police: 'Polisi', fire: 'Pemadam', rescue: 'SAR' },
    location: {
      title: 'Lokasi Anda',
      hint: 'Koordinat membantu petugas menemukan Anda.',
      property: '{{coordinates}} · lokasi properti',
      phone: '{{coordinates}} · lokasi ponsel',
      share: 'Kirim lokasi ke Tamiu',
      show: 'Lihat koordinat saya',
      failures: {
        denied: 'Akses lokasi untuk Tamiu nonaktif.',
        noSignal: 'Ponsel tidak menemukan lokasinya. Nyalakan lokasi, atau pergi ke luar ruangan.',
      },
      delivered: {
        phone: 'Tim dukungan sudah menerima lokasi ponsel Anda dan akan membalas di chat darurat.',
        property:
          'Tim dukungan menerima lokasi properti. Jika Anda di tempat lain, sampaikan di chat.',
      },
    },
    notDelivered: 'Tidak terkirim, telepon sekarang',
    notDeliveredHint: 'Tim dukungan belum menerima pesan darurat Anda.',
    urgentChat: 'Chat darurat dengan dukungan',
    urgentChatHint: 'Langsung diprioritaskan',
    medicalHelp: 'Bantuan medis',
    vetted: 'Diverifikasi Tamiu',
    noProviders: 'Belum ada klinik yang diverifikasi. Hubungi 119 atau 118 untuk ambulans.',
  },
});
