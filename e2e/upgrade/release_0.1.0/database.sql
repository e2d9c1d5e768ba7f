BEGIN TRANSACTION;
CREATE TABLE alembic_version (
	version_num VARCHAR(32) NOT NULL, 
	CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num)
);
INSERT INTO "alembic_version" VALUES('0001');
CREATE TABLE animals (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	client_id CHAR(32), 
	name TEXT NOT NULL, 
	species VARCHAR(32) NOT NULL, 
	breed TEXT, 
	sex VARCHAR(32) NOT NULL, 
	birth_date DATE, 
	microchip TEXT, 
	weight_kg DOUBLE, 
	notes TEXT NOT NULL, 
	alert_text TEXT, 
	is_neutered BOOLEAN, 
	coat_color TEXT, 
	vet_contact TEXT, 
	deceased_on DATE, 
	registration_number TEXT, 
	is_external BOOLEAN NOT NULL, 
	handed_over_on DATE, 
	dam_id CHAR(32), 
	sire_id CHAR(32), 
	profile_media_id CHAR(32), 
	litter_id CHAR(32), 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_animals PRIMARY KEY (id), 
	CONSTRAINT fk_animals_client_id FOREIGN KEY(client_id) REFERENCES clients (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_animals_dam_id FOREIGN KEY(dam_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_animals_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_animals_sire_id FOREIGN KEY(sire_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "animals" VALUES('aa64384935734a46b21970f8bfc5d993','f20e7a6992ed4484a25adbf734629030','43f005925f5e44a589ac221d6ad16ef0','Biscuit','dog',NULL,'unknown',NULL,NULL,NULL,'',NULL,NULL,NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,NULL,9,'{}',NULL,'2027-01-09 10:47:24.182525');
CREATE TABLE appointment_items (
	id CHAR(32) NOT NULL, 
	appointment_id CHAR(32) NOT NULL, 
	treatment_type_id CHAR(32) NOT NULL, 
	minutes INTEGER NOT NULL, 
	"order" INTEGER NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_appointment_items PRIMARY KEY (id), 
	CONSTRAINT fk_appointment_items_appointment_id FOREIGN KEY(appointment_id) REFERENCES appointments (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_appointment_items_treatment_type_id FOREIGN KEY(treatment_type_id) REFERENCES treatment_types (id) DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "appointment_items" VALUES('56ee4d334cc14e839004fa64159123c4','e84eac827edd468d84cd6c88f078d2b0','37fe2a1556914903a149951fa5a1ba9c',30,0,'2027-01-09 10:47:24.368258');
CREATE TABLE appointments (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	location_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	staff_user_id CHAR(32) NOT NULL, 
	start DATETIME NOT NULL, 
	"end" DATETIME NOT NULL, 
	place VARCHAR(32) NOT NULL, 
	address TEXT, 
	status VARCHAR(32) NOT NULL, 
	notes TEXT NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_appointments PRIMARY KEY (id), 
	CONSTRAINT fk_appointments_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_appointments_location_id FOREIGN KEY(location_id) REFERENCES locations (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_appointments_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "appointments" VALUES('e84eac827edd468d84cd6c88f078d2b0','f20e7a6992ed4484a25adbf734629030','9ef4a65277024ce18271b24a80c62309','aa64384935734a46b21970f8bfc5d993','3263bccfb0994df0b01ef48ce8f5f654','2027-01-08 09:00:00.000000','2027-01-08 09:30:00.000000','onsite',NULL,'booked','',10,'{}',NULL,'2027-01-09 10:47:24.365841');
CREATE TABLE auth_sessions (
	id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_auth_sessions PRIMARY KEY (id), 
	CONSTRAINT fk_auth_sessions_user_id FOREIGN KEY(user_id) REFERENCES users (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "auth_sessions" VALUES('1c82525fdd654654a5a0abe5b0d2366d','3263bccfb0994df0b01ef48ce8f5f654','2027-01-09 10:47:21.942249');
CREATE TABLE booking_requests (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	location_id CHAR(32) NOT NULL, 
	staff_user_id CHAR(32) NOT NULL, 
	start DATETIME NOT NULL, 
	"end" DATETIME NOT NULL, 
	items JSON NOT NULL, 
	first_name TEXT NOT NULL, 
	last_name TEXT NOT NULL, 
	email TEXT NOT NULL, 
	phone TEXT, 
	address TEXT, 
	animal_name TEXT NOT NULL, 
	species VARCHAR(32) NOT NULL, 
	breed TEXT, 
	notes TEXT NOT NULL, 
	status VARCHAR(32) NOT NULL, 
	expires_at DATETIME NOT NULL, 
	appointment_id CHAR(32), 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_booking_requests PRIMARY KEY (id), 
	CONSTRAINT fk_booking_requests_appointment_id FOREIGN KEY(appointment_id) REFERENCES appointments (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_booking_requests_location_id FOREIGN KEY(location_id) REFERENCES locations (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_booking_requests_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE boxes (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	location_id CHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	capacity INTEGER NOT NULL, 
	active BOOLEAN NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_boxes PRIMARY KEY (id), 
	CONSTRAINT fk_boxes_location_id FOREIGN KEY(location_id) REFERENCES locations (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_boxes_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE clients (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	first_name TEXT NOT NULL, 
	last_name TEXT NOT NULL, 
	phone TEXT, 
	email TEXT, 
	address TEXT, 
	emergency_contact TEXT, 
	notes TEXT NOT NULL, 
	accepts_reminders BOOLEAN NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_clients PRIMARY KEY (id), 
	CONSTRAINT fk_clients_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "clients" VALUES('43f005925f5e44a589ac221d6ad16ef0','f20e7a6992ed4484a25adbf734629030','Zoë','Clarke','07700 900142',NULL,NULL,NULL,'',1,8,'{}',NULL,'2027-01-09 10:47:24.059998');
CREATE TABLE diary_entries (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	stay_id CHAR(32) NOT NULL, 
	author_id CHAR(32) NOT NULL, 
	at DATETIME NOT NULL, 
	category VARCHAR(32) NOT NULL, 
	text TEXT NOT NULL, 
	media_id CHAR(32), 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_diary_entries PRIMARY KEY (id), 
	CONSTRAINT fk_diary_entries_media_id FOREIGN KEY(media_id) REFERENCES media (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_diary_entries_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_diary_entries_stay_id FOREIGN KEY(stay_id) REFERENCES stays (id) DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE health_records (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	kind VARCHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	normalised_name TEXT NOT NULL, 
	given_on DATE NOT NULL, 
	batch_number TEXT, 
	next_due_on DATE, 
	notes TEXT NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_health_records PRIMARY KEY (id), 
	CONSTRAINT fk_health_records_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_health_records_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE idempotency_records (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	"key" TEXT NOT NULL, 
	collection_name TEXT NOT NULL, 
	record_id CHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_idempotency_records PRIMARY KEY (id), 
	CONSTRAINT fk_idempotency_records_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_idempotency_records_org_id_user_id_key UNIQUE (org_id, user_id, "key")
);
CREATE TABLE invites (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	email TEXT NOT NULL, 
	role VARCHAR(32) NOT NULL, 
	permissions JSON NOT NULL, 
	code_hash TEXT NOT NULL, 
	issued_by CHAR(32) NOT NULL, 
	expires_at DATETIME NOT NULL, 
	accepted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_invites PRIMARY KEY (id), 
	CONSTRAINT fk_invites_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_invites_code_hash UNIQUE (code_hash), 
	CONSTRAINT uq_invites_org_id_email UNIQUE (org_id, email)
);
CREATE TABLE litters (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	dam_id CHAR(32) NOT NULL, 
	sire_id CHAR(32), 
	mated_on DATE, 
	due_on DATE, 
	born_on DATE, 
	notes TEXT NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_litters PRIMARY KEY (id), 
	CONSTRAINT fk_litters_dam_id FOREIGN KEY(dam_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_litters_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_litters_sire_id FOREIGN KEY(sire_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE locations (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	timezone TEXT NOT NULL, 
	address TEXT, 
	allow_same_day_changeover BOOLEAN NOT NULL, 
	hours_rules JSON NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_locations PRIMARY KEY (id), 
	CONSTRAINT fk_locations_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "locations" VALUES('9ef4a65277024ce18271b24a80c62309','f20e7a6992ed4484a25adbf734629030','Orchard Lane','Europe/Rome',NULL,0,'[{"kind": "opening", "weekday": 0, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 0, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 1, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 1, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 2, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 2, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 3, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 3, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 4, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 4, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 5, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 5, "from": "09:00", "to": "18:00"}]',3,'{}',NULL,'2027-01-09 10:47:23.692373');
CREATE TABLE media (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	kind VARCHAR(32) NOT NULL, 
	path TEXT NOT NULL, 
	sha256 TEXT, 
	file_name TEXT, 
	mime_type TEXT NOT NULL, 
	size_bytes INTEGER NOT NULL, 
	tag VARCHAR(32) NOT NULL, 
	pair_id CHAR(32), 
	upload_state VARCHAR(32) NOT NULL, 
	appointment_id CHAR(32), 
	visit_report_id CHAR(32), 
	stay_id CHAR(32), 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_media PRIMARY KEY (id), 
	CONSTRAINT fk_media_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_media_appointment_id FOREIGN KEY(appointment_id) REFERENCES appointments (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_media_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_media_stay_id FOREIGN KEY(stay_id) REFERENCES stays (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_media_visit_report_id FOREIGN KEY(visit_report_id) REFERENCES visit_reports (id) DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "media" VALUES('0ba389969a854483a3732b49b7216a30','f20e7a6992ed4484a25adbf734629030','aa64384935734a46b21970f8bfc5d993','photo','f20e7a69-92ed-4484-a25a-dbf734629030/7f37ae50dd414947a7c200117dfdd7f8.jpg','ecba3155fa943ca36f39af117ccb0daa231daf0abf3201f0387b2a8d5f927f5a','walk.jpg','image/jpeg',653,'none',NULL,'uploaded',NULL,NULL,NULL,12,'{}',NULL,'2027-01-09 10:47:24.627627');
CREATE TABLE memberships (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	display_name TEXT NOT NULL, 
	email TEXT NOT NULL, 
	role VARCHAR(32) NOT NULL, 
	permissions JSON NOT NULL, 
	status VARCHAR(32) NOT NULL, 
	is_bookable_online BOOLEAN NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_memberships PRIMARY KEY (id), 
	CONSTRAINT fk_memberships_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_memberships_org_id_user_id UNIQUE (org_id, user_id)
);
INSERT INTO "memberships" VALUES('1ee73053ba334f51b201b55c94f12c43','f20e7a6992ed4484a25adbf734629030','3263bccfb0994df0b01ef48ce8f5f654','Inès Moreau','ines.moreau@example.org','owner','["calendar", "grooming", "boarding", "register", "clinic", "physio", "breeding"]','active',1,2,'{}',NULL,'2027-01-09 10:47:23.719029');
CREATE TABLE organisations (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	business_types JSON NOT NULL, 
	modules JSON NOT NULL, 
	booking_slug TEXT NOT NULL, 
	is_online_booking_enabled BOOLEAN NOT NULL, 
	are_reminders_enabled BOOLEAN NOT NULL, 
	created_by CHAR(32) NOT NULL, 
	latest_sync_version BIGINT NOT NULL, 
	sync_epoch CHAR(32) NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_organisations PRIMARY KEY (id), 
	CONSTRAINT fk_organisations_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_organisations_booking_slug UNIQUE (booking_slug)
);
INSERT INTO "organisations" VALUES('f20e7a6992ed4484a25adbf734629030','f20e7a6992ed4484a25adbf734629030','Orchard Animal Care','["clinic"]','["calendar", "clinic"]','orchard-animal-care',0,0,'3263bccfb0994df0b01ef48ce8f5f654',12,'eae6e9873c3f48e7b65f07591e52b0a5',1,'{}',NULL,'2027-01-09 10:47:23.671302');
CREATE TABLE outbox_messages (
	id CHAR(32) NOT NULL, 
	recipient TEXT NOT NULL, 
	subject TEXT NOT NULL, 
	text_body TEXT NOT NULL, 
	html_body TEXT NOT NULL, 
	calendar_body TEXT, 
	headers JSON NOT NULL, 
	attempt_count INTEGER NOT NULL, 
	next_attempt_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_outbox_messages PRIMARY KEY (id)
);
CREATE TABLE password_reset_codes (
	id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	code_hash TEXT NOT NULL, 
	expires_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_password_reset_codes PRIMARY KEY (id), 
	CONSTRAINT fk_password_reset_codes_user_id FOREIGN KEY(user_id) REFERENCES users (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_password_reset_codes_code_hash UNIQUE (code_hash)
);
CREATE TABLE plan_sessions (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	plan_id CHAR(32) NOT NULL, 
	appointment_id CHAR(32), 
	date DATE NOT NULL, 
	notes TEXT NOT NULL, 
	done BOOLEAN NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_plan_sessions PRIMARY KEY (id), 
	CONSTRAINT fk_plan_sessions_appointment_id FOREIGN KEY(appointment_id) REFERENCES appointments (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_plan_sessions_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_plan_sessions_plan_id FOREIGN KEY(plan_id) REFERENCES treatment_plans (id) DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE rate_limit_attempts (
	id CHAR(32) NOT NULL, 
	key_hash TEXT NOT NULL, 
	expires_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_rate_limit_attempts PRIMARY KEY (id)
);
CREATE TABLE refresh_tokens (
	id CHAR(32) NOT NULL, 
	auth_session_id CHAR(32) NOT NULL, 
	token_hash TEXT NOT NULL, 
	predecessor_id CHAR(32), 
	expires_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_refresh_tokens PRIMARY KEY (id), 
	CONSTRAINT fk_refresh_tokens_auth_session_id FOREIGN KEY(auth_session_id) REFERENCES auth_sessions (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_refresh_tokens_token_hash UNIQUE (token_hash)
);
INSERT INTO "refresh_tokens" VALUES('f921a04df4e443a9bbe4b3dba5eb8f5b','1c82525fdd654654a5a0abe5b0d2366d','05ee7e69d212cd9df639f1833f5153f1b0b237f5eb077c36b4bcdc3f992f82e3',NULL,'2027-03-10 10:47:21.929154','2027-01-09 10:47:21.944285');
CREATE TABLE sent_reminders (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	record_id CHAR(32) NOT NULL, 
	due_on DATE NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_sent_reminders PRIMARY KEY (id), 
	CONSTRAINT fk_sent_reminders_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_sent_reminders_org_id_due_on_record_id UNIQUE (org_id, due_on, record_id)
);
CREATE TABLE stays (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	box_id CHAR(32) NOT NULL, 
	kind VARCHAR(32) NOT NULL, 
	planned_in DATETIME NOT NULL, 
	planned_out DATETIME NOT NULL, 
	checked_in_at DATETIME, 
	checked_out_at DATETIME, 
	status VARCHAR(32) NOT NULL, 
	care_notes TEXT NOT NULL, 
	duration_days INTEGER NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_stays PRIMARY KEY (id), 
	CONSTRAINT fk_stays_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_stays_box_id FOREIGN KEY(box_id) REFERENCES boxes (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_stays_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE support_agents (
	id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_support_agents PRIMARY KEY (id), 
	CONSTRAINT fk_support_agents_user_id FOREIGN KEY(user_id) REFERENCES users (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_support_agents_user_id UNIQUE (user_id)
);
CREATE TABLE support_conversations (
	id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	message_count INTEGER NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_support_conversations PRIMARY KEY (id), 
	CONSTRAINT fk_support_conversations_user_id FOREIGN KEY(user_id) REFERENCES users (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_support_conversations_user_id UNIQUE (user_id)
);
CREATE TABLE support_messages (
	id CHAR(32) NOT NULL, 
	conversation_id CHAR(32) NOT NULL, 
	sequence INTEGER NOT NULL, 
	author_role VARCHAR(32) NOT NULL, 
	author_name TEXT NOT NULL, 
	text TEXT NOT NULL, 
	status VARCHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_support_messages PRIMARY KEY (id), 
	CONSTRAINT fk_support_messages_conversation_id FOREIGN KEY(conversation_id) REFERENCES support_conversations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_support_messages_conversation_id_sequence UNIQUE (conversation_id, sequence)
);
CREATE TABLE support_sessions (
	id CHAR(32) NOT NULL, 
	role VARCHAR(32) NOT NULL, 
	auth_session_id CHAR(32) NOT NULL, 
	token_hash TEXT NOT NULL, 
	expires_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_support_sessions PRIMARY KEY (id), 
	CONSTRAINT fk_support_sessions_auth_session_id FOREIGN KEY(auth_session_id) REFERENCES auth_sessions (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_support_sessions_token_hash UNIQUE (token_hash)
);
CREATE TABLE support_tickets (
	id CHAR(32) NOT NULL, 
	auth_session_id CHAR(32) NOT NULL, 
	token_hash TEXT NOT NULL, 
	expires_at DATETIME NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_support_tickets PRIMARY KEY (id), 
	CONSTRAINT fk_support_tickets_auth_session_id FOREIGN KEY(auth_session_id) REFERENCES auth_sessions (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT uq_support_tickets_token_hash UNIQUE (token_hash)
);
CREATE TABLE text_conflicts (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	collection_name TEXT NOT NULL, 
	record_id CHAR(32) NOT NULL, 
	field TEXT NOT NULL, 
	text TEXT NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_text_conflicts PRIMARY KEY (id), 
	CONSTRAINT fk_text_conflicts_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE time_off (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	location_id CHAR(32), 
	staff_user_id CHAR(32), 
	start DATETIME NOT NULL, 
	"end" DATETIME NOT NULL, 
	reason TEXT NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_time_off PRIMARY KEY (id), 
	CONSTRAINT fk_time_off_location_id FOREIGN KEY(location_id) REFERENCES locations (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_time_off_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE treatment_plans (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	goal TEXT NOT NULL, 
	planned_sessions INTEGER NOT NULL, 
	status VARCHAR(32) NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_treatment_plans PRIMARY KEY (id), 
	CONSTRAINT fk_treatment_plans_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_treatment_plans_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE TABLE treatment_types (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	name TEXT NOT NULL, 
	color_hex TEXT NOT NULL, 
	default_minutes INTEGER NOT NULL, 
	active BOOLEAN NOT NULL, 
	is_bookable_online BOOLEAN NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_treatment_types PRIMARY KEY (id), 
	CONSTRAINT fk_treatment_types_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "treatment_types" VALUES('37fe2a1556914903a149951fa5a1ba9c','f20e7a6992ed4484a25adbf734629030','Consultation','#1A8FA1',20,1,1,4,'{}',NULL,'2027-01-09 10:47:23.737538');
INSERT INTO "treatment_types" VALUES('f2ef922893a64b9f9c66d4c0d2bd2403','f20e7a6992ed4484a25adbf734629030','Vaccination','#7C6BD6',15,1,1,5,'{}',NULL,'2027-01-09 10:47:23.737553');
INSERT INTO "treatment_types" VALUES('10bf54cc37674b55878cbeb1ed70384f','f20e7a6992ed4484a25adbf734629030','Check-up','#D9803B',15,1,1,6,'{}',NULL,'2027-01-09 10:47:23.737557');
INSERT INTO "treatment_types" VALUES('96025020afc04631bd177c09b543da21','f20e7a6992ed4484a25adbf734629030','Surgery','#3E9F6B',90,1,1,7,'{}',NULL,'2027-01-09 10:47:23.737560');
CREATE TABLE users (
	id CHAR(32) NOT NULL, 
	email TEXT NOT NULL, 
	display_name TEXT NOT NULL, 
	password_hash TEXT NOT NULL, 
	theme VARCHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_users PRIMARY KEY (id), 
	CONSTRAINT uq_users_email UNIQUE (email)
);
INSERT INTO "users" VALUES('3263bccfb0994df0b01ef48ce8f5f654','ines.moreau@example.org','Inès Moreau','$2b$04$dkSuBC.fnOIsD301TJozMuPlHcJSXTkwqbmfrNR9DTVo1FP4LysUG','system','2027-01-09 10:47:21.918858');
CREATE TABLE visit_reports (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	appointment_id CHAR(32), 
	follow_up_of_id CHAR(32), 
	author_id CHAR(32) NOT NULL, 
	reason TEXT NOT NULL, 
	findings TEXT NOT NULL, 
	diagnosis TEXT NOT NULL, 
	therapy TEXT NOT NULL, 
	signed_at DATETIME, 
	signed_by_id CHAR(32), 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_visit_reports PRIMARY KEY (id), 
	CONSTRAINT fk_visit_reports_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_visit_reports_appointment_id FOREIGN KEY(appointment_id) REFERENCES appointments (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_visit_reports_follow_up_of_id FOREIGN KEY(follow_up_of_id) REFERENCES visit_reports (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_visit_reports_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "visit_reports" VALUES('eeaf38a1c38d467babe9cf06c4bcd02d','f20e7a6992ed4484a25adbf734629030','aa64384935734a46b21970f8bfc5d993','e84eac827edd468d84cd6c88f078d2b0',NULL,'3263bccfb0994df0b01ef48ce8f5f654','Drinks a lot','Glucose 21 mmol/L','','',NULL,NULL,11,'{}',NULL,'2027-01-09 10:47:24.486964');
CREATE TABLE weight_entries (
	id CHAR(32) NOT NULL, 
	org_id CHAR(32) NOT NULL, 
	animal_id CHAR(32) NOT NULL, 
	measured_on DATE NOT NULL, 
	weight_kg DOUBLE NOT NULL, 
	sync_version BIGINT NOT NULL, 
	field_timestamps JSON NOT NULL, 
	deleted_at DATETIME, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_weight_entries PRIMARY KEY (id), 
	CONSTRAINT fk_weight_entries_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED, 
	CONSTRAINT fk_weight_entries_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ix_organisations_org_id_sync_version ON organisations (org_id, sync_version);
CREATE INDEX ix_outbox_messages_next_attempt_at ON outbox_messages (next_attempt_at);
CREATE INDEX ix_rate_limit_attempts_key_hash_expires_at ON rate_limit_attempts (key_hash, expires_at);
CREATE INDEX ix_auth_sessions_user_id ON auth_sessions (user_id);
CREATE INDEX ix_clients_org_id_sync_version ON clients (org_id, sync_version);
CREATE INDEX ix_locations_org_id_sync_version ON locations (org_id, sync_version);
CREATE INDEX ix_memberships_org_id_sync_version ON memberships (org_id, sync_version);
CREATE INDEX ix_memberships_user_id ON memberships (user_id);
CREATE INDEX ix_password_reset_codes_user_id ON password_reset_codes (user_id);
CREATE INDEX ix_text_conflicts_org_id_record_id ON text_conflicts (org_id, record_id);
CREATE INDEX ix_text_conflicts_org_id_sync_version ON text_conflicts (org_id, sync_version);
CREATE INDEX ix_treatment_types_org_id_sync_version ON treatment_types (org_id, sync_version);
CREATE INDEX ix_animals_client_id ON animals (client_id) WHERE client_id IS NOT NULL;
CREATE INDEX ix_animals_dam_id ON animals (dam_id) WHERE dam_id IS NOT NULL;
CREATE INDEX ix_animals_org_id_client_id ON animals (org_id, client_id);
CREATE INDEX ix_animals_org_id_litter_id ON animals (org_id, litter_id);
CREATE INDEX ix_animals_org_id_sync_version ON animals (org_id, sync_version);
CREATE INDEX ix_animals_sire_id ON animals (sire_id) WHERE sire_id IS NOT NULL;
CREATE INDEX ix_boxes_location_id ON boxes (location_id);
CREATE INDEX ix_boxes_org_id_sync_version ON boxes (org_id, sync_version);
CREATE INDEX ix_refresh_tokens_auth_session_id ON refresh_tokens (auth_session_id);
CREATE INDEX ix_support_messages_conversation_id ON support_messages (conversation_id);
CREATE INDEX ix_support_messages_status_conversation_id ON support_messages (status, conversation_id);
CREATE INDEX ix_support_sessions_auth_session_id ON support_sessions (auth_session_id);
CREATE INDEX ix_support_tickets_auth_session_id ON support_tickets (auth_session_id);
CREATE INDEX ix_time_off_location_id ON time_off (location_id) WHERE location_id IS NOT NULL;
CREATE INDEX ix_time_off_org_id_end ON time_off (org_id, "end");
CREATE INDEX ix_time_off_org_id_sync_version ON time_off (org_id, sync_version);
CREATE INDEX ix_appointments_animal_id ON appointments (animal_id);
CREATE INDEX ix_appointments_location_id_start ON appointments (location_id, start);
CREATE INDEX ix_appointments_org_id_animal_id_start_status_deleted_at ON appointments (org_id, animal_id, start, status, deleted_at);
CREATE INDEX ix_appointments_org_id_sync_version ON appointments (org_id, sync_version);
CREATE INDEX ix_appointments_schedule ON appointments (org_id, start, "end", staff_user_id, status, deleted_at, sync_version);
CREATE INDEX ix_health_records_animal_id ON health_records (animal_id);
CREATE INDEX ix_health_records_org_id_animal_id_normalised_name ON health_records (org_id, animal_id, normalised_name);
CREATE INDEX ix_health_records_org_id_next_due_on ON health_records (org_id, next_due_on);
CREATE INDEX ix_health_records_org_id_sync_version ON health_records (org_id, sync_version);
CREATE INDEX ix_litters_dam_id ON litters (dam_id);
CREATE INDEX ix_litters_org_id_sync_version ON litters (org_id, sync_version);
CREATE INDEX ix_litters_sire_id ON litters (sire_id) WHERE sire_id IS NOT NULL;
CREATE INDEX ix_stays_animal_id ON stays (animal_id);
CREATE INDEX ix_stays_box_id ON stays (box_id);
CREATE INDEX ix_stays_org_id_animal_id ON stays (org_id, animal_id);
CREATE INDEX ix_stays_org_id_box_id_status ON stays (org_id, box_id, status);
CREATE INDEX ix_stays_org_id_checked_in_at ON stays (org_id, checked_in_at);
CREATE INDEX ix_stays_org_id_duration_days ON stays (org_id, duration_days);
CREATE INDEX ix_stays_org_id_planned_out_planned_in ON stays (org_id, planned_out, planned_in);
CREATE INDEX ix_stays_org_id_sync_version ON stays (org_id, sync_version);
CREATE INDEX ix_stays_times ON stays (org_id, checked_out_at, checked_in_at, planned_in, planned_out);
CREATE INDEX ix_treatment_plans_animal_id ON treatment_plans (animal_id);
CREATE INDEX ix_treatment_plans_org_id_animal_id ON treatment_plans (org_id, animal_id);
CREATE INDEX ix_treatment_plans_org_id_sync_version ON treatment_plans (org_id, sync_version);
CREATE INDEX ix_weight_entries_animal_id ON weight_entries (animal_id);
CREATE INDEX ix_weight_entries_org_id_animal_id ON weight_entries (org_id, animal_id);
CREATE INDEX ix_weight_entries_org_id_sync_version ON weight_entries (org_id, sync_version);
CREATE INDEX ix_appointment_items_appointment_id ON appointment_items (appointment_id);
CREATE INDEX ix_appointment_items_treatment_type_id ON appointment_items (treatment_type_id);
CREATE INDEX ix_booking_requests_appointment_id ON booking_requests (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ix_booking_requests_location_id ON booking_requests (location_id);
CREATE INDEX ix_booking_requests_org_id_status ON booking_requests (org_id, status);
CREATE INDEX ix_booking_requests_org_id_sync_version ON booking_requests (org_id, sync_version);
CREATE INDEX ix_booking_requests_status_expires_at ON booking_requests (status, expires_at);
CREATE INDEX ix_plan_sessions_appointment_id ON plan_sessions (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ix_plan_sessions_org_id_appointment_id ON plan_sessions (org_id, appointment_id);
CREATE INDEX ix_plan_sessions_org_id_plan_id ON plan_sessions (org_id, plan_id);
CREATE INDEX ix_plan_sessions_org_id_sync_version ON plan_sessions (org_id, sync_version);
CREATE INDEX ix_plan_sessions_plan_id ON plan_sessions (plan_id);
CREATE INDEX ix_visit_reports_animal_id ON visit_reports (animal_id);
CREATE INDEX ix_visit_reports_appointment_id ON visit_reports (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ix_visit_reports_follow_up_of_id ON visit_reports (follow_up_of_id) WHERE follow_up_of_id IS NOT NULL;
CREATE INDEX ix_visit_reports_org_id_animal_id ON visit_reports (org_id, animal_id);
CREATE INDEX ix_visit_reports_org_id_sync_version ON visit_reports (org_id, sync_version);
CREATE INDEX ix_media_animal_id ON media (animal_id);
CREATE INDEX ix_media_appointment_id ON media (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ix_media_org_id_animal_id ON media (org_id, animal_id);
CREATE INDEX ix_media_org_id_sync_version ON media (org_id, sync_version);
CREATE INDEX ix_media_stay_id ON media (stay_id) WHERE stay_id IS NOT NULL;
CREATE INDEX ix_media_visit_report_id ON media (visit_report_id) WHERE visit_report_id IS NOT NULL;
CREATE INDEX ix_diary_entries_media_id ON diary_entries (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX ix_diary_entries_org_id_stay_id ON diary_entries (org_id, stay_id);
CREATE INDEX ix_diary_entries_org_id_sync_version ON diary_entries (org_id, sync_version);
CREATE INDEX ix_diary_entries_stay_id ON diary_entries (stay_id);
COMMIT;
