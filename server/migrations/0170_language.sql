alter table app.profiles add language text;
