def build_partner(**overrides):
    location = {"lat": -8.69, "lng": 115.26}
    return {
        "name": "Sanur House",
        "type": "hotel",
        "area": "Sanur",
        "location": location,
    } | overrides
