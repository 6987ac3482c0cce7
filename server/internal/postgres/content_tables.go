package postgres

import "pozornik/server/internal/domain"

// WantedNotices lists the newest first.
var WantedNotices = &Table[*domain.WantedNotice]{
	name:    "wanted_notices",
	columns: "kind, status, full_name, birth_year, photo_url, description, last_seen_text, issued_at",
	order:   "issued_at DESC, id",
}

// Units lists directorates first. The app sorts by distance or by its own collation.
var Units = &Table[*domain.PoliceUnit]{
	name:          "units",
	columns:       "type, name, address, lat, lon, phone, parent_id, hours",
	order:         "type, name->>'sr', id",
	mapWriteError: mapUnitError,
}

// FAQItems is in the editors' order.
var FAQItems = &Table[*domain.FAQItem]{
	name:    "faq_items",
	columns: "topic, question, answer_html, sort",
	order:   "sort, id",
}

// MediaContacts is in the editors' order.
var MediaContacts = &Table[*domain.MediaContact]{
	name:    "media_contacts",
	columns: "role, person_title, phone, email, sort",
	order:   "sort, id",
}

// LiveViews is in the editors' order.
var LiveViews = &Table[*domain.LiveView]{
	name:    "live_views",
	columns: "title, stream_url, kind, refresh_s, sort",
	order:   "sort, id",
}

// EmergencyNumbers is in the editors' order.
var EmergencyNumbers = &Table[*domain.EmergencyNumber]{
	name:    "emergency_numbers",
	columns: "label, number, icon, color, sort",
	order:   "sort, id",
}

func mapUnitError(unit *domain.PoliceUnit, err error) error {
	switch {
	case !isForeignKeyViolation(err, "units_parent_fkey"):
		return err
	case unit.ParentID != nil:
		return domain.NewFieldError("parent_id", domain.CodeInvalidParent, nil)
	default:
		// The unit was a directorate, and stations still refer to it.
		return domain.NewFieldError("type", domain.CodeInUse, nil)
	}
}
