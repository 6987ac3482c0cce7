DROP TABLE emergency_numbers, live_views, media_contacts, units, faq_items, wanted_notices, articles;
