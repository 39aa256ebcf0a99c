-- Adminer shows a number field for any type whose name contains "int", so no question could be saved there.
ALTER TYPE blueprint_section RENAME TO exam_section;
