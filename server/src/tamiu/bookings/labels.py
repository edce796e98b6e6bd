from tamiu.bookings.enums import BookingType
from tamiu.core.i18n import LocalizedText

TYPE_LABELS = {
    BookingType.TRANSFER: LocalizedText(en="Transfer", id="Antar-jemput"),
    BookingType.VEHICLE: LocalizedText(en="Vehicle rental", id="Sewa kendaraan"),
    BookingType.TICKET: LocalizedText(en="Attraction tickets", id="Tiket wisata"),
    BookingType.GUIDE: LocalizedText(en="Tour guide", id="Pemandu wisata"),
    BookingType.ADMIN: LocalizedText(en="Travel administration", id="Administrasi perjalanan"),
    BookingType.MEDICAL: LocalizedText(en="Medical help", id="Bantuan medis"),
}
