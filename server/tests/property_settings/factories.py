def build_settings(**overrides):
    return {
        "name": "Villa Kemuning Ubud",
        "phone": "+623615550100",
        "address": "Jalan Kemuning Sari 8",
        "photoId": None,
        "slaMinutes": 15,
        "wifiName": "Kemuning",
        "wifiPassword": "selamatdatang",
        "houseNotes": {"en": "Breakfast is at 07:00.", "id": ""},
    } | overrides
