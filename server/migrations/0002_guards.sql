CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    MESSAGE = format('%s on %s breaks the rule %s', TG_OP, TG_TABLE_NAME, TG_NAME),
    CONSTRAINT = TG_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER history_is_append_only BEFORE UPDATE OR DELETE ON earning_history
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER earning_is_kept BEFORE DELETE ON earnings
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER earning_is_frozen
  BEFORE UPDATE OF id, line_id, order_id, creator_id, video_id, amount_krw, created_at ON earnings
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER earning_leaves_pending_once BEFORE UPDATE OF status, void_reason ON earnings
  FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER earning_is_paid_out_once BEFORE UPDATE OF payout_id ON earnings
  FOR EACH ROW WHEN (OLD.payout_id IS NOT NULL) EXECUTE FUNCTION refuse_change();
