import { defineNamespace } from '../define-namespace';

export const notifications = defineNamespace({
  en: {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount: '{{count}} unread',
    allRead: 'Nothing new',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'News about requests, bookings and messages will appear here.',
  },
  id: {
    title: 'Notifikasi',
    unread: 'Belum dibaca',
    unreadCount: '{{count}} belum dibaca',
    allRead: 'Tidak ada yang baru',
    markAllRead: 'Tandai semua sudah dibaca',
    emptyTitle: 'Belum ada notifikasi',
    emptyMessage: 'Kabar tentang permintaan, pemesanan, dan pesan akan muncul di sini.',
  },
});
