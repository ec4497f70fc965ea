/**
 * A foreign key is checked once for each row, which was half the cost of inserting features. Their
 * writers lock the scope and the authors once for each batch, so only the delete actions are kept.
 */
export const deleteTriggersSql = `
  ALTER TABLE features
    DROP CONSTRAINT features_scope_id_fkey,
    DROP CONSTRAINT features_author_id_fkey;
  ALTER TABLE history
    DROP CONSTRAINT history_scope_id_fkey,
    DROP CONSTRAINT history_author_id_fkey,
    DROP CONSTRAINT history_relay_id_fkey;

  CREATE FUNCTION delete_scope_rows() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    DELETE FROM features WHERE scope_id = OLD.scope_id;
    DELETE FROM history WHERE scope_id = OLD.scope_id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER delete_scope_rows AFTER DELETE ON scopes
    FOR EACH ROW EXECUTE FUNCTION delete_scope_rows();

  CREATE FUNCTION clear_authorship() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE features SET author_id = NULL WHERE author_id = OLD.user_id;
    UPDATE history
      SET author_id = nullif(author_id, OLD.user_id), relay_id = nullif(relay_id, OLD.user_id)
      WHERE OLD.user_id IN (author_id, relay_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER clear_authorship AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION clear_authorship();
`;
