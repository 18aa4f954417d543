import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799595919345 implements MigrationInterface {
  name = 'InitialSchema1799595919345';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "activation_codes" ("code_hash" text NOT NULL, "plan" text NOT NULL, "role" text, "duration_days" integer NOT NULL, "label" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_3364f74b8f222fd8fc477f06eb" CHECK ("role" IN ('candidate', 'recruiter')), CONSTRAINT "CHK_9936432177e1f5895aa1b433b2" CHECK ("plan" IN ('free', 'premium', 'pro')), CONSTRAINT "PK_e89a4feda833804437f812cb563" PRIMARY KEY ("code_hash"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "email" text, "role" text, "referral_code" text NOT NULL, "points" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "suspended_at" TIMESTAMP WITH TIME ZONE, "deleted_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"), CONSTRAINT "UQ_ba10055f9ef9690e77cf6445cba" UNIQUE ("referral_code"), CONSTRAINT "CHK_ef9cc5ee4ec0a97d38a7356344" CHECK ("role" IN ('candidate', 'recruiter')), CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a0442f31d05fc87fff6d9b9cb7" ON "users"  ("id") WHERE "deleted_at" IS NOT NULL OR "suspended_at" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "companies" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid, "name" text NOT NULL, "website" text, "size_band" text NOT NULL, "logo_key" text, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_df63e1563bbd91b428b5c50d8ad" UNIQUE ("owner_id"), CONSTRAINT "CHK_6b0d282af492e0095856bc0cb2" CHECK ("size_band" IN ('1-10', '11-50', '51-200', '200+')), CONSTRAINT "PK_d4bc3e82a314fa9e29f652c2c22" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "jobs" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "company_id" uuid NOT NULL, "title" text NOT NULL, "description" text NOT NULL, "location" text NOT NULL, "remote" boolean NOT NULL, "type" text NOT NULL, "salary_min" integer, "salary_max" integer, "skills" text array NOT NULL, "state" text NOT NULL, "revision" integer NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "published_at" TIMESTAMP WITH TIME ZONE, "takedown_reason" text, "deleted_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "CHK_c2822442659f5f98d337ee9ae2" CHECK ("state" = 'closed' OR "takedown_reason" IS NULL), CONSTRAINT "CHK_6eb87175621b6a26483e429f9a" CHECK ("state" <> 'open' OR ("deleted_at" IS NULL AND "published_at" IS NOT NULL)), CONSTRAINT "CHK_6087c64caf40d3fc32c4a2d3bf" CHECK ("salary_min" <= "salary_max"), CONSTRAINT "CHK_d791bd6bc61e33dd464113615a" CHECK ("state" IN ('draft', 'open', 'closed')), CONSTRAINT "CHK_9852bbfd92f89969e8b99b0340" CHECK ("type" IN ('full-time', 'internship', 'contract')), CONSTRAINT "PK_cf0a6c42b72fcc7f7c237def345" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_12d258f9fc287b561fafa03dee" ON "jobs"  ("revision") `);
    await queryRunner.query(`CREATE INDEX "IDX_f530f3d89dd90986f85ddfe7d4" ON "jobs"  ("company_id", "created_at") `);
    await queryRunner.query(`CREATE INDEX "IDX_2efaa8529d2d787aa6450269a4" ON "jobs"  ("company_id", "state") `);
    await queryRunner.query(
      `CREATE TABLE "applications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "job_id" uuid NOT NULL, "candidate_id" uuid, "cover_note" text, "status" text NOT NULL, "history" jsonb NOT NULL, "recruiter_note" text, "first_reply_at" TIMESTAMP WITH TIME ZONE, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_d1a0f9040afc46f7672793a391a" UNIQUE ("candidate_id", "job_id"), CONSTRAINT "CHK_43a99551fdc382ed1e49040f9c" CHECK ("status" IN ('applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn')), CONSTRAINT "PK_938c0a27255637bde919591888f" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "applications_reply_statistics" ON "applications"  ("job_id", "created_at", "first_reply_at", "status", "updated_at") `,
    );
    await queryRunner.query(
      `CREATE INDEX "applications_by_job_status" ON "applications"  ("job_id", "status", "created_at", "candidate_id", "id") `,
    );
    await queryRunner.query(
      `CREATE TABLE "assessment_attempts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "candidate_id" uuid NOT NULL, "answers" jsonb NOT NULL, "traits" jsonb, "started_at" TIMESTAMP WITH TIME ZONE NOT NULL, "finished_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_3761b6653b00f7df0ca4c1049ce" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_130d3f5b33f7fc2bf3eacaebe1" ON "assessment_attempts"  ("candidate_id") WHERE "finished_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_17a052ba291c65bf0f6f64edf2" ON "assessment_attempts"  ("candidate_id", "finished_at") `,
    );
    await queryRunner.query(
      `CREATE TABLE "candidate_profiles" ("user_id" uuid NOT NULL, "name" text NOT NULL DEFAULT '', "grad_year" smallint, "degree" text NOT NULL DEFAULT '', "college" text NOT NULL DEFAULT '', "city" text NOT NULL DEFAULT '', "city_keys" text array NOT NULL DEFAULT '{}', "skills" text array NOT NULL DEFAULT '{}', "skill_keys" text array NOT NULL DEFAULT '{}', "bio" text NOT NULL DEFAULT '', "resume_key" text, "resume_file_name" text, "resume_size_bytes" integer, "complete" boolean NOT NULL DEFAULT false, "searchable" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_5a3673f11918bcea56f48549603" PRIMARY KEY ("user_id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "token_hash" text NOT NULL, "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"), CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions"  ("user_id") `);
    await queryRunner.query(
      `CREATE TABLE "devices" ("token" text NOT NULL, "session_id" uuid NOT NULL, "platform" text NOT NULL, CONSTRAINT "CHK_1b4db1bdbcaa6bdd109cd44228" CHECK ("platform" IN ('ios', 'android')), CONSTRAINT "PK_653b03d2083d8c66240b8df066e" PRIMARY KEY ("token"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_01296a0d363815d2044c6bdff0" ON "devices"  ("session_id") `);
    await queryRunner.query(
      `CREATE TABLE "training_paths" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "track" text NOT NULL, "title" text NOT NULL, "description" text NOT NULL, "month_titles" text array NOT NULL, "modules" jsonb NOT NULL, CONSTRAINT "UQ_52e0e7f55ac166d01abd5d5db0f" UNIQUE ("track"), CONSTRAINT "CHK_f629df02ecfde9660ee148a9d9" CHECK ("track" IN ('java', 'react', 'devops', 'python', 'datascience')), CONSTRAINT "PK_6d294feab036243288091b514f3" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "enrollments" ("candidate_id" uuid NOT NULL, "path_id" uuid NOT NULL, "state" text NOT NULL, "labs_done" smallint array NOT NULL DEFAULT '{}', "started_at" TIMESTAMP WITH TIME ZONE NOT NULL, "schedule_offset_days" integer NOT NULL DEFAULT '0', CONSTRAINT "CHK_09e5bee8c878fca98197531af5" CHECK ("state" IN ('active', 'completed', 'dropped')), CONSTRAINT "PK_39f6e36cf25776065ea7160bb46" PRIMARY KEY ("candidate_id", "path_id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "entitlements" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "plan" text NOT NULL, "source" text NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_68c03f5dab6d4b0f47aa8787be" CHECK ("plan" IN ('free', 'premium', 'pro')), CONSTRAINT "PK_6a45cb6f5747d49365a879bffde" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_30d2208c43f245217c03cb7ce3" ON "entitlements"  ("user_id") `);
    await queryRunner.query(
      `CREATE TABLE "hidden_companies" ("candidate_id" uuid NOT NULL, "company_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_908931b591bcf1271b76c2c4664" PRIMARY KEY ("candidate_id", "company_id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_0e77b85593c2404a094a2846c0" ON "hidden_companies"  ("company_id") `);
    await queryRunner.query(
      `CREATE TABLE "invitations" ("candidate_id" uuid NOT NULL, "job_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_7cdf2aa8274fcde0b23e76437c0" PRIMARY KEY ("candidate_id", "job_id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_4d1c465f72653fe1a0986bda4b" ON "invitations"  ("job_id", "created_at") `,
    );
    await queryRunner.query(
      `CREATE TABLE "job_reports" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "job_id" uuid NOT NULL, "reporter_id" uuid NOT NULL, "reason" text NOT NULL, "details" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "resolved_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_ffb70373f39929e07a3aca0f713" UNIQUE ("reporter_id", "job_id"), CONSTRAINT "CHK_56e4e14771f39608e77558260a" CHECK ("reason" IN ('asks_for_money', 'fake_company', 'misleading', 'offensive', 'other')), CONSTRAINT "PK_473b95d2edd59348f7ea1f4e992" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_3c55aa196b831f6f7ff3bc92bb" ON "job_reports"  ("job_id") WHERE "resolved_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "job_revision_counter" ("id" smallint NOT NULL, "revision" integer NOT NULL, CONSTRAINT "CHK_00c9af8a782a5f2f84e864851e" CHECK ("id" = 1), CONSTRAINT "PK_3262632da31ce0dfbdf87466f63" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "login_requests" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "email" text NOT NULL, "token_hash" text, "code_hash" text, "failed_code_count" smallint NOT NULL DEFAULT '0', "sent" boolean NOT NULL DEFAULT false, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_dc5767d8548dd08a6a3b3c0dd5e" UNIQUE ("token_hash"), CONSTRAINT "PK_86ab63fa1a65d5622670b1af00e" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_6b92d92064363616db6f372bdc" ON "login_requests"  ("email") `);
    await queryRunner.query(
      `CREATE TABLE "matches" ("application_id" uuid NOT NULL, "score" smallint NOT NULL, "reason" text NOT NULL, "computed_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_40214cce836e603e5d1627c416" CHECK ("score" BETWEEN 0 AND 100), CONSTRAINT "PK_d2a985a0ede8cc7aec5ee516618" PRIMARY KEY ("application_id"))`,
    );
    await queryRunner.query(`CREATE INDEX "matches_scores" ON "matches"  ("application_id", "score") `);
    await queryRunner.query(
      `CREATE TABLE "match_version" ("id" smallint NOT NULL, "version" text NOT NULL, CONSTRAINT "CHK_1ad8cdae211a97a01da0b796a8" CHECK ("id" = 1), CONSTRAINT "PK_f48672f02d2f047770a431bb7eb" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "muted_push_categories" ("user_id" uuid NOT NULL, "category" text NOT NULL, CONSTRAINT "CHK_2eb7c210ee8a352c29713209fc" CHECK ("category" IN ('applicationUpdates', 'invitations', 'referrals', 'newApplicants')), CONSTRAINT "PK_b9a9ac367cf4494a4336bef0c9a" PRIMARY KEY ("user_id", "category"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "type" text NOT NULL, "application_id" uuid, "job_id" uuid, "status" text, "points" integer, "event_count" integer NOT NULL DEFAULT '1', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "read_at" TIMESTAMP WITH TIME ZONE, "pushed_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "CHK_ad31150d72e9d2c328050fcefc" CHECK ("type" IN ('application_status', 'interview_rescheduled', 'job_deleted', 'job_taken_down', 'invitation', 'new_applicants', 'referral_qualified')), CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_3acab6afd7c76b155924bf4abf" ON "notifications"  ("user_id", "job_id") WHERE "type" = 'new_applicants' AND "read_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_b5c507a714f85109572c2c0f48" ON "notifications"  ("user_id") WHERE "read_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_dc31b33b2a539bc9e96d9b28b3" ON "notifications"  ("user_id", "created_at", "id") `,
    );
    await queryRunner.query(
      `CREATE TABLE "question_versions" ("id" integer GENERATED BY DEFAULT AS IDENTITY NOT NULL, "question_id" text NOT NULL, "track" text NOT NULL, "topic" text NOT NULL, "difficulty" text NOT NULL, "text" text NOT NULL, "code" text, "options" text array NOT NULL, "correct" smallint NOT NULL, "explanation" text NOT NULL, CONSTRAINT "CHK_082995e43127eb57860f830363" CHECK (cardinality("options") = 4 AND "correct" BETWEEN 0 AND 3), CONSTRAINT "CHK_e7c3504195227841a2cbb4a2d7" CHECK ("difficulty" IN ('easy', 'medium', 'hard')), CONSTRAINT "CHK_1cabd1f45c43b63052c2de82d5" CHECK ("track" IN ('java', 'react', 'devops', 'python', 'datascience')), CONSTRAINT "PK_cf0e5fdf563f7d8286f7d8e68ea" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "questions" ("id" text NOT NULL, "version_id" integer NOT NULL, "retired" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_08a6d4b0f49ff300bf3a0ca60ac" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "rank_entries" ("candidate_id" uuid NOT NULL, "track" text NOT NULL, "date" date NOT NULL, "points" integer NOT NULL, "rank" integer NOT NULL, CONSTRAINT "PK_75d33409403b12cb596e29197d1" PRIMARY KEY ("candidate_id", "track", "date"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_1aae88629624902f81dae6908c" ON "rank_entries"  ("date") `);
    await queryRunner.query(
      `CREATE TABLE "rank_point_counts" ("track" text NOT NULL, "points" integer NOT NULL, "week" TIMESTAMP WITH TIME ZONE NOT NULL, "candidate_count" integer NOT NULL, CONSTRAINT "PK_5899d72c1d0ae4bdfcca0ea42bb" PRIMARY KEY ("track", "points", "week"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "rank_point_counts_all_weeks" ON "rank_point_counts"  ("track", "points") WHERE "week" = 'infinity'`,
    );
    await queryRunner.query(
      `CREATE TABLE "rank_standings" ("candidate_id" uuid NOT NULL, "track" text NOT NULL, "points" integer NOT NULL, "reached_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_9145c334c784ada18233310885" CHECK ("points" > 0), CONSTRAINT "CHK_ba038e3a4671b2a8ce4073d703" CHECK ("track" IN ('overall', 'java', 'react', 'devops', 'python', 'datascience')), CONSTRAINT "PK_bdad866805477c113405fbf4fde" PRIMARY KEY ("candidate_id", "track"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "rate_limit_counters" ("key" text NOT NULL, "hit_count" integer NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_ad665f1998311a7bd0e8265365d" PRIMARY KEY ("key"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "redeemed_receipts" ("source" text NOT NULL, "receipt_id" text NOT NULL, "user_id" uuid, CONSTRAINT "PK_fb520a5adaeea0d8246642b8b0d" PRIMARY KEY ("source", "receipt_id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_284b96338ae2321e2c55664c32" ON "redeemed_receipts"  ("user_id") `);
    await queryRunner.query(
      `CREATE TABLE "referrals" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "referrer_id" uuid NOT NULL, "referee_id" uuid NOT NULL, "mailbox_hash" text NOT NULL, "state" text NOT NULL, "reward_points" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "qualified_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_3703ae83894cb2e054d405b9273" UNIQUE ("referee_id"), CONSTRAINT "CHK_138a6f53603b42c14feff0e963" CHECK ("state" IN ('pending', 'qualified')), CONSTRAINT "PK_ea9980e34f738b6252817326c08" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8b676cd7ceedb77ee0d9cf2f86" ON "referrals"  ("referrer_id", "created_at", "id") `,
    );
    await queryRunner.query(
      `CREATE TABLE "reward_settings" ("id" smallint NOT NULL, "referral_points" integer NOT NULL, CONSTRAINT "CHK_a5e5325ab6f1e7a1bb0c379aec" CHECK ("id" = 1), CONSTRAINT "PK_cb3071ebb6489476a0582a2d345" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "rewarded_mailboxes" ("mailbox_hash" text NOT NULL, CONSTRAINT "PK_b99f038f4f2ce7d7342aaf05554" PRIMARY KEY ("mailbox_hash"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "saved_jobs" ("candidate_id" uuid NOT NULL, "job_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_55829e64a48f4b836a55ba3bf0c" PRIMARY KEY ("candidate_id", "job_id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "test_attempts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "candidate_id" uuid NOT NULL, "track" text NOT NULL, "question_version_ids" integer array NOT NULL, "option_orders" smallint array NOT NULL, "answers" smallint array NOT NULL, "late_answers" smallint array, "score" smallint, "previous_best_score" smallint, "points_gained" smallint NOT NULL DEFAULT '0', "previous_rank" integer, "rank" integer, "started_at" TIMESTAMP WITH TIME ZONE NOT NULL, "deadline" TIMESTAMP WITH TIME ZONE NOT NULL, "submitted_at" TIMESTAMP WITH TIME ZONE, CONSTRAINT "CHK_0201a5ee25be69e5860059c88d" CHECK ("track" IN ('java', 'react', 'devops', 'python', 'datascience')), CONSTRAINT "PK_d40272f8162c607f12e76c0a18e" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ca36ebe616354f43fac9aea86a" ON "test_attempts"  ("deadline") WHERE "submitted_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_210b8324f9b1c0380511362d60" ON "test_attempts"  ("candidate_id", "track") WHERE "submitted_at" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1baaf9d84dd9f8a80e8722f70f" ON "test_attempts"  ("candidate_id", "track", "started_at") `,
    );
    await queryRunner.query(
      `CREATE TABLE "track_scores" ("candidate_id" uuid NOT NULL, "track" text NOT NULL, "best_score" smallint NOT NULL, "first_score" smallint NOT NULL, "attempt_count" integer NOT NULL, CONSTRAINT "CHK_33f92dd4f468c135904dcbafc1" CHECK ("track" IN ('java', 'react', 'devops', 'python', 'datascience')), CONSTRAINT "PK_0e0ba082f6d02f956118a36cac2" PRIMARY KEY ("candidate_id", "track"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "companies" ADD CONSTRAINT "FK_df63e1563bbd91b428b5c50d8ad" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "jobs" ADD CONSTRAINT "FK_087a773c50525e348e26188e7cc" FOREIGN KEY ("company_id") REFERENCES "companies"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "applications" ADD CONSTRAINT "FK_8aba14d7f098c23ba06d8693235" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "applications" ADD CONSTRAINT "FK_b669b991b85b808f24b5734990a" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "assessment_attempts" ADD CONSTRAINT "FK_9fe6982b5f208e74a7821400a11" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "candidate_profiles" ADD CONSTRAINT "FK_5a3673f11918bcea56f48549603" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "FK_01296a0d363815d2044c6bdff09" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "enrollments" ADD CONSTRAINT "FK_8ca3947f51397e7c16c0999af21" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "enrollments" ADD CONSTRAINT "FK_e35492e9668bef6ce08b845b3cb" FOREIGN KEY ("path_id") REFERENCES "training_paths"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entitlements" ADD CONSTRAINT "FK_30d2208c43f245217c03cb7ce31" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "hidden_companies" ADD CONSTRAINT "FK_7f3227f1670513d2a7b605bd0fe" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "hidden_companies" ADD CONSTRAINT "FK_0e77b85593c2404a094a2846c05" FOREIGN KEY ("company_id") REFERENCES "companies"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "invitations" ADD CONSTRAINT "FK_c123e6e03db3349e519e5e1a850" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "invitations" ADD CONSTRAINT "FK_f81d0850afda56005b6bacc6381" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "job_reports" ADD CONSTRAINT "FK_75df0d9bd5a2d360eb564f3dfed" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "job_reports" ADD CONSTRAINT "FK_8be6ae71508b440911c342a214c" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "matches" ADD CONSTRAINT "FK_d2a985a0ede8cc7aec5ee516618" FOREIGN KEY ("application_id") REFERENCES "applications"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_push_categories" ADD CONSTRAINT "FK_a2e5ab2d91efbc6435bf2c8c568" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_dd75186e413a1f6e0d1ef8e1214" FOREIGN KEY ("application_id") REFERENCES "applications"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_d4203bc1e34c01fe1fb2e12e22c" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "questions" ADD CONSTRAINT "FK_987f5da3f38e1222eb326ede7f3" FOREIGN KEY ("version_id") REFERENCES "question_versions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rank_entries" ADD CONSTRAINT "FK_09a2f28febf8da80e8872dfdaa5" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rank_standings" ADD CONSTRAINT "FK_82e8239a040e9f7d2121bb22d87" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "redeemed_receipts" ADD CONSTRAINT "FK_284b96338ae2321e2c55664c324" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_18af9fcaffac6d6d3b28130e149" FOREIGN KEY ("referrer_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_3703ae83894cb2e054d405b9273" FOREIGN KEY ("referee_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "saved_jobs" ADD CONSTRAINT "FK_a3550195e29799042b9c8313c83" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "saved_jobs" ADD CONSTRAINT "FK_af5c8a7f3e11e8e646ea0f81a04" FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "test_attempts" ADD CONSTRAINT "FK_c2be679c361539b004b9fe7448c" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "track_scores" ADD CONSTRAINT "FK_026501afcd3763c3064d76a9b1e" FOREIGN KEY ("candidate_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );

    // The entities cannot express the statements below.
    await queryRunner.query(
      `CREATE INDEX "rank_standings_order" ON "rank_standings" ("track", "points" DESC, "reached_at", "candidate_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_skills" ON "candidate_profiles" USING gin ("skill_keys") WHERE "searchable"`,
    );
    await queryRunner.query(
      `CREATE INDEX "candidate_profiles_search_cities" ON "candidate_profiles" USING gin ("city_keys") WHERE "searchable"`,
    );
    await queryRunner.query(`INSERT INTO "job_revision_counter" ("id", "revision") VALUES (1, 0)`);
    await queryRunner.query(
      `CREATE TABLE "socket_io_attachments" ("id" bigserial PRIMARY KEY, "created_at" timestamptz DEFAULT now(), "payload" bytea)`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "socket_io_attachments"`);
    await queryRunner.query(`ALTER TABLE "track_scores" DROP CONSTRAINT "FK_026501afcd3763c3064d76a9b1e"`);
    await queryRunner.query(`ALTER TABLE "test_attempts" DROP CONSTRAINT "FK_c2be679c361539b004b9fe7448c"`);
    await queryRunner.query(`ALTER TABLE "saved_jobs" DROP CONSTRAINT "FK_af5c8a7f3e11e8e646ea0f81a04"`);
    await queryRunner.query(`ALTER TABLE "saved_jobs" DROP CONSTRAINT "FK_a3550195e29799042b9c8313c83"`);
    await queryRunner.query(`ALTER TABLE "referrals" DROP CONSTRAINT "FK_3703ae83894cb2e054d405b9273"`);
    await queryRunner.query(`ALTER TABLE "referrals" DROP CONSTRAINT "FK_18af9fcaffac6d6d3b28130e149"`);
    await queryRunner.query(`ALTER TABLE "redeemed_receipts" DROP CONSTRAINT "FK_284b96338ae2321e2c55664c324"`);
    await queryRunner.query(`ALTER TABLE "rank_standings" DROP CONSTRAINT "FK_82e8239a040e9f7d2121bb22d87"`);
    await queryRunner.query(`ALTER TABLE "rank_entries" DROP CONSTRAINT "FK_09a2f28febf8da80e8872dfdaa5"`);
    await queryRunner.query(`ALTER TABLE "questions" DROP CONSTRAINT "FK_987f5da3f38e1222eb326ede7f3"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_d4203bc1e34c01fe1fb2e12e22c"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_dd75186e413a1f6e0d1ef8e1214"`);
    await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"`);
    await queryRunner.query(`ALTER TABLE "muted_push_categories" DROP CONSTRAINT "FK_a2e5ab2d91efbc6435bf2c8c568"`);
    await queryRunner.query(`ALTER TABLE "matches" DROP CONSTRAINT "FK_d2a985a0ede8cc7aec5ee516618"`);
    await queryRunner.query(`ALTER TABLE "job_reports" DROP CONSTRAINT "FK_8be6ae71508b440911c342a214c"`);
    await queryRunner.query(`ALTER TABLE "job_reports" DROP CONSTRAINT "FK_75df0d9bd5a2d360eb564f3dfed"`);
    await queryRunner.query(`ALTER TABLE "invitations" DROP CONSTRAINT "FK_f81d0850afda56005b6bacc6381"`);
    await queryRunner.query(`ALTER TABLE "invitations" DROP CONSTRAINT "FK_c123e6e03db3349e519e5e1a850"`);
    await queryRunner.query(`ALTER TABLE "hidden_companies" DROP CONSTRAINT "FK_0e77b85593c2404a094a2846c05"`);
    await queryRunner.query(`ALTER TABLE "hidden_companies" DROP CONSTRAINT "FK_7f3227f1670513d2a7b605bd0fe"`);
    await queryRunner.query(`ALTER TABLE "entitlements" DROP CONSTRAINT "FK_30d2208c43f245217c03cb7ce31"`);
    await queryRunner.query(`ALTER TABLE "enrollments" DROP CONSTRAINT "FK_e35492e9668bef6ce08b845b3cb"`);
    await queryRunner.query(`ALTER TABLE "enrollments" DROP CONSTRAINT "FK_8ca3947f51397e7c16c0999af21"`);
    await queryRunner.query(`ALTER TABLE "devices" DROP CONSTRAINT "FK_01296a0d363815d2044c6bdff09"`);
    await queryRunner.query(`ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"`);
    await queryRunner.query(`ALTER TABLE "candidate_profiles" DROP CONSTRAINT "FK_5a3673f11918bcea56f48549603"`);
    await queryRunner.query(`ALTER TABLE "assessment_attempts" DROP CONSTRAINT "FK_9fe6982b5f208e74a7821400a11"`);
    await queryRunner.query(`ALTER TABLE "applications" DROP CONSTRAINT "FK_b669b991b85b808f24b5734990a"`);
    await queryRunner.query(`ALTER TABLE "applications" DROP CONSTRAINT "FK_8aba14d7f098c23ba06d8693235"`);
    await queryRunner.query(`ALTER TABLE "jobs" DROP CONSTRAINT "FK_087a773c50525e348e26188e7cc"`);
    await queryRunner.query(`ALTER TABLE "companies" DROP CONSTRAINT "FK_df63e1563bbd91b428b5c50d8ad"`);
    await queryRunner.query(`DROP TABLE "track_scores"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1baaf9d84dd9f8a80e8722f70f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_210b8324f9b1c0380511362d60"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ca36ebe616354f43fac9aea86a"`);
    await queryRunner.query(`DROP TABLE "test_attempts"`);
    await queryRunner.query(`DROP TABLE "saved_jobs"`);
    await queryRunner.query(`DROP TABLE "rewarded_mailboxes"`);
    await queryRunner.query(`DROP TABLE "reward_settings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8b676cd7ceedb77ee0d9cf2f86"`);
    await queryRunner.query(`DROP TABLE "referrals"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_284b96338ae2321e2c55664c32"`);
    await queryRunner.query(`DROP TABLE "redeemed_receipts"`);
    await queryRunner.query(`DROP TABLE "rate_limit_counters"`);
    await queryRunner.query(`DROP TABLE "rank_standings"`);
    await queryRunner.query(`DROP INDEX "public"."rank_point_counts_all_weeks"`);
    await queryRunner.query(`DROP TABLE "rank_point_counts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1aae88629624902f81dae6908c"`);
    await queryRunner.query(`DROP TABLE "rank_entries"`);
    await queryRunner.query(`DROP TABLE "questions"`);
    await queryRunner.query(`DROP TABLE "question_versions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_dc31b33b2a539bc9e96d9b28b3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_b5c507a714f85109572c2c0f48"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3acab6afd7c76b155924bf4abf"`);
    await queryRunner.query(`DROP TABLE "notifications"`);
    await queryRunner.query(`DROP TABLE "muted_push_categories"`);
    await queryRunner.query(`DROP TABLE "match_version"`);
    await queryRunner.query(`DROP INDEX "public"."matches_scores"`);
    await queryRunner.query(`DROP TABLE "matches"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6b92d92064363616db6f372bdc"`);
    await queryRunner.query(`DROP TABLE "login_requests"`);
    await queryRunner.query(`DROP TABLE "job_revision_counter"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3c55aa196b831f6f7ff3bc92bb"`);
    await queryRunner.query(`DROP TABLE "job_reports"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_4d1c465f72653fe1a0986bda4b"`);
    await queryRunner.query(`DROP TABLE "invitations"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0e77b85593c2404a094a2846c0"`);
    await queryRunner.query(`DROP TABLE "hidden_companies"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_30d2208c43f245217c03cb7ce3"`);
    await queryRunner.query(`DROP TABLE "entitlements"`);
    await queryRunner.query(`DROP TABLE "enrollments"`);
    await queryRunner.query(`DROP TABLE "training_paths"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_01296a0d363815d2044c6bdff0"`);
    await queryRunner.query(`DROP TABLE "devices"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"`);
    await queryRunner.query(`DROP TABLE "sessions"`);
    await queryRunner.query(`DROP TABLE "candidate_profiles"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_17a052ba291c65bf0f6f64edf2"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_130d3f5b33f7fc2bf3eacaebe1"`);
    await queryRunner.query(`DROP TABLE "assessment_attempts"`);
    await queryRunner.query(`DROP INDEX "public"."applications_by_job_status"`);
    await queryRunner.query(`DROP INDEX "public"."applications_reply_statistics"`);
    await queryRunner.query(`DROP TABLE "applications"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2efaa8529d2d787aa6450269a4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f530f3d89dd90986f85ddfe7d4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_12d258f9fc287b561fafa03dee"`);
    await queryRunner.query(`DROP TABLE "jobs"`);
    await queryRunner.query(`DROP TABLE "companies"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a0442f31d05fc87fff6d9b9cb7"`);
    await queryRunner.query(`DROP TABLE "users"`);
    await queryRunner.query(`DROP TABLE "activation_codes"`);
  }
}
