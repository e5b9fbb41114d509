"""Turns a month's inputs into payslips. Nothing in this package touches the database or the clock."""
