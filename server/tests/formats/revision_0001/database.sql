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
INSERT INTO "animals" VALUES('7945aa3414854ce1aafaf8e1a946496c','0882e6802d1945189980d7b0ff1ff1e8','ab521301b68b483a94d459fb77793f6a','Willow','dog','Beagle','f','2021-04-02','380260000000001',11.4,'Shy','Insulin at 18:00',NULL,NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,'c5faf90f0029461e8e95e30111b608ec',NULL,31,'{"weight_kg": "2027-01-08T23:42:55.929696+00:00", "profile_media_id": "2027-01-08T23:42:56.123647+00:00"}',NULL,'2027-01-08 23:42:55.078831');
INSERT INTO "animals" VALUES('1d63f75d15a746ba9e61cab54626d1bf','0882e6802d1945189980d7b0ff1ff1e8',NULL,'Acorn','dog',NULL,'unknown',NULL,NULL,NULL,'',NULL,NULL,NULL,NULL,NULL,NULL,0,NULL,'7945aa3414854ce1aafaf8e1a946496c',NULL,NULL,'4628f71c2e0c4ec3851375e10ed1fea5',24,'{}',NULL,'2027-01-08 23:42:55.737355');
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
INSERT INTO "appointment_items" VALUES('5ddd81730dd642f3b40f597ec5c5b63f','de426b1fef79430e864408f8fe3a3d50','e70a503694ed4fdd8497be1b56ba3f59',45,0,'2027-01-08 23:42:55.820389');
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
INSERT INTO "appointments" VALUES('de426b1fef79430e864408f8fe3a3d50','0882e6802d1945189980d7b0ff1ff1e8','53499779a400445fa1b6ee3ee755a3e7','7945aa3414854ce1aafaf8e1a946496c','0303da2c685643b5b3d3dcd1ba2d4b26','2027-05-04 08:00:00.000000','2027-05-04 08:45:00.000000','onsite',NULL,'booked','Bring the muzzle',25,'{}',NULL,'2027-01-08 23:42:55.818105');
CREATE TABLE auth_sessions (
	id CHAR(32) NOT NULL,
	user_id CHAR(32) NOT NULL,
	created_at DATETIME NOT NULL,
	CONSTRAINT pk_auth_sessions PRIMARY KEY (id),
	CONSTRAINT fk_auth_sessions_user_id FOREIGN KEY(user_id) REFERENCES users (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "auth_sessions" VALUES('83d6ce2ace784ebc9166af2d23812a28','0303da2c685643b5b3d3dcd1ba2d4b26','2027-01-08 23:42:54.573433');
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
INSERT INTO "booking_requests" VALUES('3d3f6c681b02466cae9a771263e59a57','0882e6802d1945189980d7b0ff1ff1e8','53499779a400445fa1b6ee3ee755a3e7','0303da2c685643b5b3d3dcd1ba2d4b26','2027-05-05 08:00:00.000000','2027-05-05 08:30:00.000000','[{"treatment_type_id": "e70a5036-94ed-4fdd-8497-be1b56ba3f59", "minutes": 30}]','Omar','Haddad','omar@example.org',NULL,NULL,'Miso','cat',NULL,'','pending','2027-05-05 08:00:00.000000',NULL,40,'{}',NULL,'2027-01-08 23:42:56.452393');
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
INSERT INTO "boxes" VALUES('6841cbfbb8b7477688b8672209d89578','0882e6802d1945189980d7b0ff1ff1e8','53499779a400445fa1b6ee3ee755a3e7','Box 1',2,1,32,'{}',NULL,'2027-01-08 23:42:56.173228');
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
INSERT INTO "clients" VALUES('ab521301b68b483a94d459fb77793f6a','0882e6802d1945189980d7b0ff1ff1e8','Zoë','O''Brien','07700 900142','zoe@example.org','4 Mill Lane','Sam, 07700 900143','Call first 📞
Side gate',1,21,'{"notes": "2027-01-08T23:42:54.996699+00:00"}',NULL,'2027-01-08 23:42:54.971361');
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
INSERT INTO "diary_entries" VALUES('1fc10fc02cf5476a89213e3bcc8fe7bd','0882e6802d1945189980d7b0ff1ff1e8','160a8c41dbc74ed9ae19fa575afd2f8a','0303da2c685643b5b3d3dcd1ba2d4b26','2027-01-08 23:42:56.275998','note','Ate well',NULL,35,'{}',NULL,'2027-01-08 23:42:56.280335');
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
INSERT INTO "health_records" VALUES('bb2c3ffec28c4bd99eab65d3a89672f6','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c','vaccination','Rabies','rabies','2026-06-01','R-204','2027-06-01','',27,'{}',NULL,'2027-01-08 23:42:55.887565');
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
INSERT INTO "idempotency_records" VALUES('6c34cd9f17f04a8787e78b66313d2306','0882e6802d1945189980d7b0ff1ff1e8','0303da2c685643b5b3d3dcd1ba2d4b26','client-creation','clients','ab521301b68b483a94d459fb77793f6a','2027-01-08 23:42:54.969475');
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
INSERT INTO "litters" VALUES('4628f71c2e0c4ec3851375e10ed1fea5','0882e6802d1945189980d7b0ff1ff1e8','','7945aa3414854ce1aafaf8e1a946496c',NULL,NULL,NULL,'2026-11-20','Easy birth',23,'{}',NULL,'2027-01-08 23:42:55.662534');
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
INSERT INTO "locations" VALUES('53499779a400445fa1b6ee3ee755a3e7','0882e6802d1945189980d7b0ff1ff1e8','Orchard Road','Europe/Rome',NULL,0,'[{"kind": "opening", "weekday": 0, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 0, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 1, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 1, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 2, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 2, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 3, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 3, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 4, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 4, "from": "09:00", "to": "18:00"}, {"kind": "opening", "weekday": 5, "from": "08:00", "to": "19:00"}, {"kind": "bookable", "weekday": 5, "from": "09:00", "to": "18:00"}]',3,'{}',NULL,'2027-01-08 23:42:54.684931');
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
INSERT INTO "media" VALUES('c5faf90f0029461e8e95e30111b608ec','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c','photo','0882e680-2d19-4518-9980-d7b0ff1ff1e8/3125dca774964b54b59f221f1b97c182.jpg','574d7b989f694393964afee90ff4a49150ae88f8f02251c955cc54588c38b905','willow.jpg','image/jpeg',645,'none',NULL,'uploaded',NULL,NULL,NULL,30,'{}',NULL,'2027-01-08 23:42:56.091326');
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
INSERT INTO "memberships" VALUES('57ebd5ba5bb54450b2d3769e94a74664','0882e6802d1945189980d7b0ff1ff1e8','0303da2c685643b5b3d3dcd1ba2d4b26','Inès Moreau','ines.moreau@example.org','owner','["calendar", "grooming", "boarding", "register", "clinic", "physio", "breeding"]','active',1,2,'{}',NULL,'2027-01-08 23:42:54.686895');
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
INSERT INTO "organisations" VALUES('0882e6802d1945189980d7b0ff1ff1e8','0882e6802d1945189980d7b0ff1ff1e8','Orchard Animal Care','["grooming", "boarding", "breeder", "clinic", "physio"]','["calendar", "grooming", "boarding", "clinic", "physio", "breeding"]','orchard-animal-care',1,0,'0303da2c685643b5b3d3dcd1ba2d4b26',40,'29ec3c2c4b44495b82ccdd46d7232d4f',1,'{}',NULL,'2027-01-08 23:42:54.673584');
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
INSERT INTO "plan_sessions" VALUES('4347de4d26cd41d09ef55b8f9faecded','0882e6802d1945189980d7b0ff1ff1e8','756d302e8ce24bf1a3b80cad6c5d2dc0','de426b1fef79430e864408f8fe3a3d50','2027-05-04','Water treadmill',0,39,'{}',NULL,'2027-01-08 23:42:56.423114');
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
INSERT INTO "refresh_tokens" VALUES('efbe5405d3d4482d89f84adf43122976','83d6ce2ace784ebc9166af2d23812a28','dff2020f9fa677544ea57490309a5879c15aaf9bb884fadfb7841be43ce241b2',NULL,'2027-03-09 23:42:54.570019','2027-01-08 23:42:54.574768');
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
	sync_version BIGINT NOT NULL,
	field_timestamps JSON NOT NULL,
	deleted_at DATETIME,
	created_at DATETIME NOT NULL,
	CONSTRAINT pk_stays PRIMARY KEY (id),
	CONSTRAINT fk_stays_animal_id FOREIGN KEY(animal_id) REFERENCES animals (id) DEFERRABLE INITIALLY DEFERRED,
	CONSTRAINT fk_stays_box_id FOREIGN KEY(box_id) REFERENCES boxes (id) DEFERRABLE INITIALLY DEFERRED,
	CONSTRAINT fk_stays_org_id FOREIGN KEY(org_id) REFERENCES organisations (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO "stays" VALUES('160a8c41dbc74ed9ae19fa575afd2f8a','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c','6841cbfbb8b7477688b8672209d89578','boarding','2027-01-08 09:00:00.000000','2027-01-12 09:00:00.000000','2027-01-08 09:05:00.000000',NULL,'in','Two walks a day',34,'{}',NULL,'2027-01-08 23:42:56.231014');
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
INSERT INTO "text_conflicts" VALUES('3bb9b73cc26a4fa7847eb8d4cf00beb6','0882e6802d1945189980d7b0ff1ff1e8','clients','ab521301b68b483a94d459fb77793f6a','notes','Pays by card',20,'{}',NULL,'2027-01-08 23:42:54.999347');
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
INSERT INTO "time_off" VALUES('ac4bd544a99b47cb87d5be2f184a81a5','0882e6802d1945189980d7b0ff1ff1e8',NULL,'0303da2c685643b5b3d3dcd1ba2d4b26','2027-08-02 07:00:00.000000','2027-08-06 16:00:00.000000','Holiday',26,'{}',NULL,'2027-01-08 23:42:55.858226');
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
INSERT INTO "treatment_plans" VALUES('756d302e8ce24bf1a3b80cad6c5d2dc0','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c','Walk without a limp',4,'active',38,'{}',NULL,'2027-01-08 23:42:56.373037');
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
INSERT INTO "treatment_types" VALUES('e70a503694ed4fdd8497be1b56ba3f59','0882e6802d1945189980d7b0ff1ff1e8','Bath','#1A8FA1',30,1,1,4,'{}',NULL,'2027-01-08 23:42:54.697509');
INSERT INTO "treatment_types" VALUES('175c7f4e4a8c4f33a1e03376f85a51c9','0882e6802d1945189980d7b0ff1ff1e8','Cut','#7C6BD6',45,1,1,5,'{}',NULL,'2027-01-08 23:42:54.697524');
INSERT INTO "treatment_types" VALUES('f7b671eb4a5848859ead82152dba73fc','0882e6802d1945189980d7b0ff1ff1e8','Nails','#D9803B',15,1,1,6,'{}',NULL,'2027-01-08 23:42:54.697529');
INSERT INTO "treatment_types" VALUES('84a44fd27f9f49499f4c4144d1c32c73','0882e6802d1945189980d7b0ff1ff1e8','Deshed','#3E9F6B',45,1,1,7,'{}',NULL,'2027-01-08 23:42:54.697533');
INSERT INTO "treatment_types" VALUES('9b99cdfeab134b56b9f0748e223b12fd','0882e6802d1945189980d7b0ff1ff1e8','Meet and greet','#D1608A',30,1,1,8,'{}',NULL,'2027-01-08 23:42:54.697538');
INSERT INTO "treatment_types" VALUES('19fd7e5f5a9f420ea05be9180d550fdd','0882e6802d1945189980d7b0ff1ff1e8','Trial visit','#4A7FD6',60,1,1,9,'{}',NULL,'2027-01-08 23:42:54.697542');
INSERT INTO "treatment_types" VALUES('38b68dce1c5140d29fcbccb623a3e42a','0882e6802d1945189980d7b0ff1ff1e8','Buyer visit','#A98A2B',60,1,1,10,'{}',NULL,'2027-01-08 23:42:54.697547');
INSERT INTO "treatment_types" VALUES('757b006a515d4dea9bd6efb656014161','0882e6802d1945189980d7b0ff1ff1e8','Health check','#7A8799',30,1,1,11,'{}',NULL,'2027-01-08 23:42:54.697551');
INSERT INTO "treatment_types" VALUES('e8b55fd9f21d4fcc8ee2b998f194417e','0882e6802d1945189980d7b0ff1ff1e8','Consultation','#1A8FA1',20,1,1,12,'{}',NULL,'2027-01-08 23:42:54.697556');
INSERT INTO "treatment_types" VALUES('529625d9e2794b6594cf6c3dc2c0d5c2','0882e6802d1945189980d7b0ff1ff1e8','Vaccination','#7C6BD6',15,1,1,13,'{}',NULL,'2027-01-08 23:42:54.697560');
INSERT INTO "treatment_types" VALUES('ee66f6d6ec4f42e6a7f5ff3bbb31a1f3','0882e6802d1945189980d7b0ff1ff1e8','Check-up','#D9803B',15,1,1,14,'{}',NULL,'2027-01-08 23:42:54.697564');
INSERT INTO "treatment_types" VALUES('d72f6ebfc385493aa39420aa5f799d2c','0882e6802d1945189980d7b0ff1ff1e8','Surgery','#3E9F6B',90,1,1,15,'{}',NULL,'2027-01-08 23:42:54.697569');
INSERT INTO "treatment_types" VALUES('303be8297c7b4c0c8cb9abee3fe5a03a','0882e6802d1945189980d7b0ff1ff1e8','Assessment','#D1608A',60,1,1,16,'{}',NULL,'2027-01-08 23:42:54.697574');
INSERT INTO "treatment_types" VALUES('fda4d883c1a440689c7db5b279341917','0882e6802d1945189980d7b0ff1ff1e8','Physio session','#4A7FD6',45,1,1,17,'{}',NULL,'2027-01-08 23:42:54.697579');
INSERT INTO "treatment_types" VALUES('b33a8cf1ef894a699e887d3e9026ac98','0882e6802d1945189980d7b0ff1ff1e8','Hydrotherapy','#A98A2B',30,1,1,18,'{}',NULL,'2027-01-08 23:42:54.697584');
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
INSERT INTO "users" VALUES('0303da2c685643b5b3d3dcd1ba2d4b26','ines.moreau@example.org','Inès Moreau','$2b$04$ybUUfu7.DNLyRid/JAHlAu.KDN12GlmogsdPvAVmJd3TzmYT.PiaS','system','2027-01-08 23:42:54.568868');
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
INSERT INTO "visit_reports" VALUES('693adaa8e5884dafaf589d6f9e69585d','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c',NULL,NULL,'0303da2c685643b5b3d3dcd1ba2d4b26','Limping','Warm left carpus','Sprain','Rest for 10 days','2027-01-08 23:42:56.339073','0303da2c685643b5b3d3dcd1ba2d4b26',37,'{}',NULL,'2027-01-08 23:42:56.309678');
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
INSERT INTO "weight_entries" VALUES('c578c7721f204ffcb24a5470f1e8410c','0882e6802d1945189980d7b0ff1ff1e8','7945aa3414854ce1aafaf8e1a946496c','2026-12-01',11.4,28,'{}',NULL,'2027-01-08 23:42:55.921878');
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
CREATE INDEX ix_appointments_location_id ON appointments (location_id);
CREATE INDEX ix_appointments_org_id_animal_id_start ON appointments (org_id, animal_id, start);
CREATE INDEX ix_appointments_org_id_start ON appointments (org_id, start);
CREATE INDEX ix_appointments_org_id_sync_version ON appointments (org_id, sync_version);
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
CREATE INDEX ix_stays_org_id_checked_out_at_checked_in_at ON stays (org_id, checked_out_at, checked_in_at);
CREATE INDEX ix_stays_org_id_planned_out_planned_in ON stays (org_id, planned_out, planned_in);
CREATE INDEX ix_stays_org_id_sync_version ON stays (org_id, sync_version);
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
