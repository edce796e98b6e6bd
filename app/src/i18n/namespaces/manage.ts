import { defineNamespace } from '../define-namespace';

export const manage = defineNamespace({
  en: {
    setup: {
      title: 'Get ready for guests',
      progress: '{{done}} of {{total}} done',
      done: 'Done',
      hasCatalog: {
        title: 'Add your catalogue',
        hint: 'Begin with our starter menu, or write your own',
      },
      hasStay: { title: 'Create the first stay', hint: 'Its code lets your guest join and order' },
      hasContactDetails: {
        title: 'Add your phone and address',
        hint: 'Guests need them for drivers and emergencies',
      },
      hasColleague: { title: 'Invite your staff', hint: 'They work the queue with you' },
    },
    attention: {
      title: 'Needs attention',
      clearTitle: 'All caught up',
      clearMessage: 'No late request and no low rating is waiting.',
      overdue: 'Overdue · waiting {{duration}}',
      runningLate: 'Running late by {{duration}}',
      more: '{{amount}} more in the queue',
      followUps_one: '{{count}} low rating to follow up',
      followUps_other: '{{count}} low ratings to follow up',
    },
    movements: {
      arrivals: 'Arriving today',
      departures: 'Leaving today',
      noArrivals: 'Nobody arrives today.',
      noDepartures: 'Nobody leaves today.',
      joined: 'Joined',
      notJoined: 'Not joined yet',
      checkedOut: 'Checked out',
      until: 'Until {{time}}',
    },
    links: {
      performance: 'Performance',
      property: 'Your property',
      analytics: 'Requests, response times and ratings',
      followUps: 'Low ratings and what was done',
      catalogTitle: 'Catalogue',
      catalog: 'Menu, services, prices and hours',
      staff: 'Invitations, roles and access',
      settings: 'Contact details, response time, stay guide',
    },
    followUps: {
      title: 'Follow-ups',
      statuses: { open: 'Open', closed: 'Closed' },
      empty: {
        open: {
          title: 'Nothing to follow up',
          message: 'A rating of one or two stars appears here, so that you can put it right.',
        },
        closed: {
          title: 'No closed follow-ups',
          message: 'The follow-ups that you close are kept here with your note.',
        },
      },
      viewRequest: 'View request',
      close: 'Close follow-up',
      note: 'What was done?',
      noteHint: 'Only managers see this note.',
      closed: 'Closed {{day}}',
    },
  },
  id: {
    setup: {
      title: 'Bersiap menyambut tamu',
      progress: '{{done}} dari {{total}} selesai',
      done: 'Selesai',
      hasCatalog: {
        title: 'Tambahkan katalog',
        hint: 'Mulai dari menu contoh kami, atau buat sendiri',
      },
      hasStay: {
        title: 'Daftarkan tamu pertama',
        hint: 'Dengan kodenya, tamu dapat bergabung dan memesan',
      },
      hasContactDetails: {
        title: 'Isi telepon dan alamat',
        hint: 'Diperlukan tamu untuk sopir dan keadaan darurat',
      },
      hasColleague: { title: 'Undang staf Anda', hint: 'Mereka menangani antrean bersama Anda' },
    },
    attention: {
      title: 'Perlu perhatian',
      clearTitle: 'Semua beres',
      clearMessage: 'Tidak ada permintaan terlambat atau nilai rendah.',
      overdue: 'Terlambat · menunggu {{duration}}',
      runningLate: 'Melewati janji {{duration}}',
      more: '{{amount}} lagi di antrean',
      followUps_one: '{{count}} nilai rendah perlu ditindaklanjuti',
      followUps_other: '{{count}} nilai rendah perlu ditindaklanjuti',
    },
    movements: {
      arrivals: 'Tiba hari ini',
      departures: 'Pulang hari ini',
      noArrivals: 'Tidak ada tamu yang tiba hari ini.',
      noDepartures: 'Tidak ada tamu yang pulang hari ini.',
      joined: 'Sudah bergabung',
      notJoined: 'Belum bergabung',
      checkedOut: 'Sudah check-out',
      until: 'Sampai {{time}}',
    },
    links: {
      performance: 'Kinerja',
      property: 'Properti Anda',
      analytics: 'Permintaan, waktu respons, dan nilai',
      followUps: 'Nilai rendah dan penanganannya',
      catalogTitle: 'Katalog',
      catalog: 'Menu, layanan, harga, dan jam',
      staff: 'Undangan, peran, dan akses',
      settings: 'Kontak, batas respons, panduan menginap',
    },
    followUps: {
      title: 'Tindak lanjut',
      statuses: { open: 'Terbuka', closed: 'Ditutup' },
      empty: {
        open: {
          title: 'Tidak ada yang perlu ditindaklanjuti',
          message: 'Nilai satu atau dua bintang muncul di sini agar dapat Anda tangani.',
        },
        closed: {
          title: 'Belum ada yang ditutup',
          message: 'Tindak lanjut yang Anda tutup tersimpan di sini beserta catatannya.',
        },
      },
      viewRequest: 'Lihat',
      close: 'Selesaikan',
      note: 'Apa yang sudah dilakukan?',
      noteHint: 'Hanya manajer yang melihat catatan ini.',
      closed: 'Ditutup {{day}}',
    },
  },
});
