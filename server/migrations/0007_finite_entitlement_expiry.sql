UPDATE entitlements SET active = active AND expires_at > now(), expires_at = NULL WHERE NOT isfinite(expires_at);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "expires_at_is_a_date_or_null_for_never" CHECK (isfinite("entitlements"."expires_at"));